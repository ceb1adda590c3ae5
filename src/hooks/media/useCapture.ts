import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { CameraHandle, VideoRecording } from '../../platform/camera';
import {
  MAX_VIDEO_DURATION_SEC,
  storeCapture,
  type MediaItem,
} from '../../services/media/mediaFiles';
import { useIsForeground } from '../common/useIsForeground';
import { useLocationFix } from '../location/useLocationFix';

interface CaptureState {
  cameraRef: RefObject<CameraHandle | null>;
  /** True from the shutter press until the file is stored. */
  isCapturing: boolean;
  recordingStartedAt: Date | undefined;
  startCapture(options: { isFlashEnabled: boolean }): Promise<void>;
  stopRecording(): void;
  capturedItem: MediaItem | null;
}

/** Takes one photo or video and moves it into the documents directory. */
export function useCapture(kind: MediaItem['kind']): CaptureState {
  const { t } = useTranslation();
  const { clock, fileSystem } = usePlatform();
  const showSnackbar = useSnackbar();
  const isForeground = useIsForeground();
  const { fix } = useLocationFix();
  const cameraRef = useRef<CameraHandle>(null);
  const isStartedRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [recording, setRecording] = useState<{ handle: VideoRecording; startedAt: Date }>();
  const [isStopRequested, setIsStopRequested] = useState(false);
  const [capturedItem, setCapturedItem] = useState<MediaItem | null>(null);
  const shouldStop = isStopRequested || !isForeground;

  useEffect(() => {
    if (shouldStop) {
      // `filePath` reports the outcome, also when the duration limit has already ended the recording.
      recording?.handle.stop().catch(() => setIsStopRequested(false));
    }
  }, [recording, shouldStop]);

  async function recordVideo(camera: CameraHandle): Promise<[string, number]> {
    const handle = await camera.startRecording({ maxDurationSec: MAX_VIDEO_DURATION_SEC });
    const startedAt = clock.now();
    setRecording({ handle, startedAt });
    const temporaryPath = await handle.filePath.finally(() => setRecording(undefined));
    const elapsedSec = Math.round((clock.now().getTime() - startedAt.getTime()) / 1000);
    return [temporaryPath, Math.min(Math.max(elapsedSec, 1), MAX_VIDEO_DURATION_SEC)];
  }

  async function startCapture(options: { isFlashEnabled: boolean }): Promise<void> {
    const camera = cameraRef.current;
    if (!camera || isStartedRef.current) {
      return;
    }
    isStartedRef.current = true;
    setIsCapturing(true);
    setIsStopRequested(false);
    const takenAt = clock.now().toISOString();
    try {
      const [temporaryPath, durationSec] =
        kind === 'photo' ? [await camera.takePhoto(options), null] : await recordVideo(camera);
      const metadata = { kind, takenAt, durationSec, lat: fix?.lat ?? null, lon: fix?.lon ?? null };
      setCapturedItem(await storeCapture(fileSystem, temporaryPath, metadata));
    } catch {
      isStartedRef.current = false;
      showSnackbar({ message: t(`media.${kind}.captureFailed`), isError: true });
    }
    setIsCapturing(false);
  }

  return {
    cameraRef,
    isCapturing,
    recordingStartedAt: recording?.startedAt,
    startCapture,
    stopRecording: () => setIsStopRequested(true),
    capturedItem,
  };
}
