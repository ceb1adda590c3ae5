import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../services/media/formatDuration';
import type { MediaItem } from '../../services/media/mediaFiles';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MediaContent } from './MediaContent';

export const MEDIA_TILE_SIZE = 100;

interface MediaThumbnailProps {
  item: MediaItem;
  index: number;
  onPress(): void;
}

export function MediaThumbnail({ item, index, onPress }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t(`media.${item.kind}.open`, { number: index + 1 })} onPress={onPress}>
      <View style={styles.tile}>
        <MediaContent
          item={item}
          variant="thumbnail"
          errorState={<Icon name="image-broken-variant" color="hintText" />}
        />
        {item.kind === 'video' && (
          <Row gap="xs" style={styles.duration}>
            <Icon name="play" size={14} />
            {item.durationSec !== null && (
              <AppText variant="small" isTabular>
                {formatDuration(item.durationSec)}
              </AppText>
            )}
          </Row>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MEDIA_TILE_SIZE,
    height: MEDIA_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
    pointerEvents: 'none',
  },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.translucentBackground,
  },
});
