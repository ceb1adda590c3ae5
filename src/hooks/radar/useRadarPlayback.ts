import { useEffect, useState } from 'react';
import type { RadarFrame } from '../../../contracts/radar';
import { useIsScreenVisible } from '../common/useIsScreenVisible';

const FRAME_DURATION_MS = 300;
const LAST_FRAME_DURATION_MS = 1_500;

interface RadarPlayback {
  frameIndex: number;
  isPlaying: boolean;
  setIsPlaying(isPlaying: boolean): void;
  /** Also pauses. */
  selectFrame(frameIndex: number): void;
}

/** `frames` must not be empty. Out of view, playback stops and returns to the newest frame. */
export function useRadarPlayback(
  frames: readonly RadarFrame[],
  isInViewport: boolean,
): RadarPlayback {
  const isVisible = useIsScreenVisible() && isInViewport;
  const [isPlaying, setIsPlaying] = useState(false);
  // Null selects the newest frame, also after `frames` has changed.
  const [selectedTime, setSelectedTime] = useState<string | null>(null);
  const lastIndex = frames.length - 1;
  const selectedIndex = frames.findIndex(frame => frame.time === selectedTime);
  const frameIndex = selectedIndex < 0 ? lastIndex : selectedIndex;
  const getSelection = (index: number): string | null =>
    index < lastIndex ? frames[index].time : null;
  const nextSelection = getSelection((frameIndex + 1) % frames.length);
  const durationMs = frameIndex === lastIndex ? LAST_FRAME_DURATION_MS : FRAME_DURATION_MS;

  useEffect(() => {
    if (!isVisible) {
      setIsPlaying(false);
      setSelectedTime(null);
    }
  }, [isVisible]);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setTimeout(() => setSelectedTime(nextSelection), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, nextSelection, durationMs]);

  return {
    frameIndex,
    isPlaying,
    setIsPlaying(shouldPlay) {
      setIsPlaying(shouldPlay);
      if (shouldPlay) {
        setSelectedTime(nextSelection);
      }
    },
    selectFrame(index) {
      setIsPlaying(false);
      setSelectedTime(getSelection(index));
    },
  };
}
