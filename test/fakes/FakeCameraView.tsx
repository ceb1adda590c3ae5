import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../src/context/PlatformContext';
import type { CameraViewProps } from '../../src/platform/camera';
import { JPEG_BYTES } from '../fixtures/jpegBytes';

/** Writes captures into the cache directory. `fireEvent(view, 'error')` reports a camera failure. */
export function FakeCameraView({ ref, isActive, onReady }: CameraViewProps) {
  const { fileSystem } = usePlatform();
  const reportReady = useEffectEvent(onReady);

  async function writeTemporaryFile(extension: string, bytes: Uint8Array) {
    const path = `${fileSystem.cacheDirectory}/camera/${randomUUID()}.${extension}`;
    await fileSystem.writeBytes(path, bytes);
    return path;
  }

  useImperativeHandle(ref, () => ({
    takePhoto: () => writeTemporaryFile('jpg', JPEG_BYTES),
    async startRecording({ maxDurationSec }) {
      let finishRecording!: () => void;
      const completion = new Promise<void>(resolve => (finishRecording = resolve));
      const limitTimer = setTimeout(finishRecording, maxDurationSec * 1000);
      return {
        stop: async () => finishRecording(),
        filePath: completion.then(() => {
          clearTimeout(limitTimer);
          return writeTemporaryFile('mp4', Buffer.from('video'));
        }),
      };
    },
  }));

  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [isActive]);

  return <View testID="camera-view" />;
}
