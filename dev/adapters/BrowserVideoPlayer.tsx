import type { CSSProperties, ReactElement } from 'react';
import type { VideoPlayerProps } from '../../src/platform/camera';

const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export const VIDEO_STYLES: Record<'cropped' | 'whole', CSSProperties> = {
  cropped: { ...FILL_STYLE, objectFit: 'cover' },
  whole: { ...FILL_STYLE, objectFit: 'contain' },
};

export function BrowserVideoPlayer({ uri, variant, onError }: VideoPlayerProps): ReactElement {
  return variant === 'player' ? (
    <video src={uri} onError={onError} style={VIDEO_STYLES.whole} controls autoPlay playsInline />
  ) : (
    <video src={uri} onError={onError} style={VIDEO_STYLES.cropped} muted aria-hidden />
  );
}
