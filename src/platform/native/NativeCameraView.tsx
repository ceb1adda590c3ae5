import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, useVideoOutput, type Recorder } from 'react-native-vision-camera';
import type { CameraViewProps, VideoRecording } from '../camera';
import { keepScreenAwake } from './keepScreenAwake';

/** A minute of Full HD video takes about 45 MB. */
const VIDEO_BITS_PER_SECOND = 6_000_000;

function startRecorder(recorder: Recorder): Promise<VideoRecording> {
  async function stopRecording(): Promise<void> {
    // The recorder throws after the duration limit has ended the recording.
    if (recorder.isRecording) {
      await recorder.stopRecording();
    }
  }
  return new Promise((onStarted, onStartError) => {
    const filePath: Promise<string> = new Promise((onFinished, onRecordingError) => {
      recorder
        .startRecording(onFinished, onRecordingError)
        .then(() => onStarted({ stop: stopRecording, filePath }), onStartError);
    });
  });
}

export function NativeCameraView({
  ref,
  mode,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const isRunning = useRef(false);
  // The default formats are HEIC and QuickTime on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 0.85 });
  const videoOutput = useVideoOutput({
    fileType: 'mp4',
    enableAudio: mode === 'video',
    targetBitRate: VIDEO_BITS_PER_SECOND,
  });

  // The auto-lock, which can be shorter than a recording, would end it.
  useEffect(() => (isActive ? keepScreenAwake() : undefined), [isActive]);

  useImperativeHandle(ref, () => ({
    async takePhoto({ isFlashEnabled }) {
      const photo = await photoOutput.capturePhotoToFile(
        // The shutter sound would alarm wildlife.
        { flashMode: isFlashEnabled ? 'on' : 'off', enableShutterSound: false },
        {},
      );
      return photo.filePath;
    },
    startRecording: async ({ maxDurationSec }) =>
      startRecorder(await videoOutput.createRecorder({ maxDuration: maxDurationSec })),
  }));

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        isRunning.current = true;
        onReady();
      }}
      onStopped={() => {
        isRunning.current = false;
      }}
      // A change of mode reconfigures the running session without starting it again.
      onConfigured={() => isRunning.current && onReady()}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
