import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import type { CameraHandle } from '../../camera';
import { NativeCameraView } from '../NativeCameraView';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

function renderCamera(mode: 'photo' | 'video') {
  const recorder = {
    isRecording: true,
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn(),
  };
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/a.jpg' })) };
  const videoOutput = { createRecorder: jest.fn(async () => recorder) };
  jest.mocked(usePhotoOutput).mockReturnValue(photoOutput);
  jest.mocked(useVideoOutput).mockReturnValue(videoOutput);
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<NativeCameraView ref={ref} mode={mode} isActive {...callbacks} />);
  const [cameraProps] = jest.mocked(Camera).mock.lastCall;
  return { camera: ref.current, cameraProps, recorder, photoOutput, videoOutput, ...callbacks };
}

test('takes a silent JPEG without a location and without the microphone', async () => {
  const { camera, cameraProps, photoOutput } = renderCamera('photo');

  expect(await camera.takePhoto({ isFlashEnabled: false })).toBe('/tmp/a.jpg');

  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  expect(cameraProps.outputs).toEqual([photoOutput]);
  expect(jest.mocked(usePhotoOutput).mock.lastCall[0].containerFormat).toBe('jpeg');
  expect(jest.mocked(useVideoOutput).mock.lastCall[0].enableAudio).toBe(false);
});

test('records until stopped', async () => {
  const { camera, cameraProps, recorder, videoOutput } = renderCamera('video');
  const recording = await camera.startRecording({ maxDurationSec: 60 });

  await recording.stop();
  recorder.startRecording.mock.calls[0][0]('/tmp/a.mp4', 'stopped');

  expect(cameraProps.outputs).toEqual([videoOutput]);
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(await recording.filePath).toBe('/tmp/a.mp4');
});

test('leaves the duration limit to the recorder and ignores a later stop', async () => {
  const { camera, recorder, videoOutput } = renderCamera('video');
  const recording = await camera.startRecording({ maxDurationSec: 60 });

  recorder.isRecording = false;
  recorder.startRecording.mock.calls[0][0]('/tmp/a.mp4', 'max-duration-reached');
  await recording.stop();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
  expect(recorder.stopRecording).not.toHaveBeenCalled();
  expect(await recording.filePath).toBe('/tmp/a.mp4');
});

test('rejects when a recording cannot start or fails midway', async () => {
  const { camera, recorder } = renderCamera('video');
  recorder.startRecording.mockRejectedValueOnce(new Error('busy'));
  await expect(camera.startRecording({ maxDurationSec: 60 })).rejects.toThrow('busy');

  const recording = await camera.startRecording({ maxDurationSec: 60 });
  recorder.startRecording.mock.lastCall[1](new Error('disk full'));
  await expect(recording.filePath).rejects.toThrow('disk full');
});

test('is ready when the session starts, and again when a running session is reconfigured', () => {
  const { cameraProps, onReady, onError } = renderCamera('photo');

  cameraProps.onConfigured();
  expect(onReady).not.toHaveBeenCalled();

  cameraProps.onStarted();
  cameraProps.onConfigured();
  expect(onReady).toHaveBeenCalledTimes(2);
  expect(cameraProps.onError).toBe(onError);
});

test('keeps the screen awake only while it is active and mounted', () => {
  jest.clearAllMocks();
  const getCallCounts = () =>
    [activateKeepAwake, deactivateKeepAwake].map(({ mock }) => mock.calls.length);

  renderCamera('video');
  expect(getCallCounts()).toEqual([1, 0]);

  screen.rerender(<NativeCameraView mode="video" isActive={false} />);
  expect(getCallCounts()).toEqual([1, 1]);

  screen.rerender(<NativeCameraView mode="video" isActive />);
  screen.unmount();
  expect(getCallCounts()).toEqual([2, 2]);
});
