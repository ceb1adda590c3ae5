import { render } from '@testing-library/react-native';
import Video from 'react-native-video';
import { NativeVideoPlayer } from '../NativeVideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  ViewType: { TEXTURE: 0 },
}));

test.each([
  ['thumbnail', { paused: true, muted: true, resizeMode: 'cover', disableFocus: true }],
  ['player', { controls: true, resizeMode: 'contain' }],
] as const)('renders the %s variant', (variant, expectedProps) => {
  const onError = jest.fn();

  render(<NativeVideoPlayer uri="file:///a.mp4" variant={variant} onError={onError} />);

  expect(jest.mocked(Video).mock.lastCall[0]).toMatchObject({
    ...expectedProps,
    source: { uri: 'file:///a.mp4' },
    onError,
  });
});
