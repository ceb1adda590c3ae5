import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import type { VideoPlayerProps } from '../../platform/camera';
import type { MediaItem } from '../../services/media/mediaFiles';

interface MediaContentProps {
  item: MediaItem;
  variant: VideoPlayerProps['variant'];
  /** Displayed when the file is missing or unreadable. */
  errorState: ReactElement;
}

/** The picture or video itself. It fills its parent. */
export function MediaContent({
  item,
  variant,
  errorState,
}: MediaContentProps): ReactElement | null {
  const { t } = useTranslation();
  const { VideoPlayer } = usePlatform();
  const { data: uri, isError } = useMediaUri(item);
  const [hasFailed, setHasFailed] = useState(false);

  if (isError || hasFailed) {
    return errorState;
  }
  if (!uri) {
    return null;
  }
  return item.kind === 'photo' ? (
    <Image
      accessible={variant === 'player'}
      aria-label={t('media.photo.name')}
      source={{ uri }}
      resizeMode={variant === 'thumbnail' ? 'cover' : 'contain'}
      resizeMethod="resize"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Suspense>
      <VideoPlayer uri={uri} variant={variant} onError={() => setHasFailed(true)} />
    </Suspense>
  );
}
