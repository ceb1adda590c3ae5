import { Text } from 'react-native';
import type { VideoPlayerProps } from '../../src/platform/camera';

export function FakeVideoPlayer({ uri, variant }: VideoPlayerProps) {
  return <Text testID={`video-${variant}`}>{uri}</Text>;
}
