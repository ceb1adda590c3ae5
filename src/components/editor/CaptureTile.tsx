import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import type { Media } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MEDIA_TILE_SIZE } from '../media/MediaThumbnail';

interface CaptureTileProps {
  kind: Media['kind'];
  isDisabled: boolean;
  onPress(): void;
}

export function CaptureTile({ kind, isDisabled, onPress }: CaptureTileProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`media.${kind}.name`);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={kind === 'photo' ? 'camera-outline' : 'video-outline'} size={28} color="accent" />
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: MEDIA_TILE_SIZE,
    height: MEDIA_TILE_SIZE,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
});
