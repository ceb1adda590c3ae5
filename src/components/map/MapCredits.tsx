import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBoundaryCredit } from '../../hooks/map/useBoundaryCredit';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function MapCredits(): ReactElement | null {
  const { t } = useTranslation();
  const boundaryCredit = useBoundaryCredit();
  const { showsBoundaries, tileLayerIds } = useMapLayers().layers;
  const creditLines = [
    tileLayerIds.length > 0 && t('offline.shortCredit'),
    showsBoundaries && boundaryCredit,
  ].filter(Boolean);
  if (creditLines.length === 0) {
    return null;
  }
  return (
    <AppText variant="small" color="hintText" maxFontSizeMultiplier={1} style={styles.credits}>
      {creditLines.join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credits: {
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.badge,
    backgroundColor: colors.translucentBackground,
    textAlign: 'right',
  },
});
