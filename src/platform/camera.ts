import type { Ref } from 'react';

export interface VideoRecording {
  stop(): Promise<void>;
  /** Resolves to the path of a temporary file after `stop()` or at the duration limit. */
  filePath: Promise<string>;
}

export interface CameraHandle {
  /** Resolves to the path of a temporary JPEG file without GPS metadata. */
  takePhoto(options: { isFlashEnabled: boolean }): Promise<string>;
  startRecording(options: { maxDurationSec: number }): Promise<VideoRecording>;
}

/** A viewfinder that fills its parent. Controls and the timer belong to the camera screen. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** The microphone is used in video mode only. */
  mode: 'photo' | 'video';
  isActive: boolean;
  onReady(): void;
  onError(error: Error): void;
}

/** Fills its parent. */
export interface VideoPlayerProps {
  uri: string;
  /** `thumbnail`: the first frame, cropped and muted. `player`: plays with system controls. */
  variant: 'thumbnail' | 'player';
  onError(): void;
}
