import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { usePlatform } from '../../src/context/PlatformContext';
import type { CameraHandle, CameraViewProps } from '../../src/platform/camera';
import type { FileSystem } from '../../src/platform/storage';
import { VIDEO_STYLES } from './BrowserVideoPlayer';

function createCameraHandle(video: HTMLVideoElement, fileSystem: FileSystem): CameraHandle {
  async function writeTemporaryFile(blob: Blob, extension: string): Promise<string> {
    const path = `${fileSystem.cacheDirectory}/camera/${crypto.randomUUID()}.${extension}`;
    await fileSystem.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  return {
    async takePhoto() {
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return writeTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'jpg');
    },
    async startRecording({ maxDurationSec }) {
      const recorder = new MediaRecorder(video.srcObject as MediaStream, {
        mimeType: 'video/webm',
      });
      const recordedBlob = new Promise<Blob>((resolve, reject) => {
        recorder.ondataavailable = event => resolve(event.data);
        recorder.onerror = event => reject(event.error);
      });
      recorder.start();
      const limitTimer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
      return {
        stop: async () => recorder.stop(),
        filePath: recordedBlob
          .finally(() => clearTimeout(limitTimer))
          .then(blob => writeTemporaryFile(blob, 'webm')),
      };
    },
  };
}

export function BrowserCameraView({
  ref,
  mode,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const { fileSystem } = usePlatform();
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => createCameraHandle(videoRef.current!, fileSystem), [fileSystem]);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' }, audio: mode === 'video' })
      .then(stream => (video.srcObject = stream))
      .catch(error => void reportError(error));
    return () =>
      void streamRequest.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [isActive, mode]);

  return (
    <video
      ref={videoRef}
      onPlaying={onReady}
      style={VIDEO_STYLES.cropped}
      autoPlay
      muted
      playsInline
    />
  );
}
