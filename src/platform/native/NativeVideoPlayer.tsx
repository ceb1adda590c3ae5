import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type ReactVideoProps } from 'react-native-video';
import type { VideoPlayerProps } from '../camera';

const VARIANT_PROPS: Record<VideoPlayerProps['variant'], ReactVideoProps> = {
  thumbnail: {
    resizeMode: 'cover',
    paused: true,
    muted: true,
    // Leaves the audio of other apps playing.
    disableFocus: true,
    mixWithOthers: 'mix',
    // Android does not clip a SurfaceView to rounded corners.
    viewType: ViewType.TEXTURE,
  },
  player: { resizeMode: 'contain', controls: true },
};

export function NativeVideoPlayer({ uri, variant, onError }: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      {...VARIANT_PROPS[variant]}
      source={source}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
