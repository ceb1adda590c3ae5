import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface MetricTileProps {
  label: string;
  value: string;
  isHighlighted?: boolean;
}

export function MetricTile({ label, value, isHighlighted }: MetricTileProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isHighlighted && styles.highlighted]}
    >
      <AppText variant="caption" color={isHighlighted ? 'accent' : 'hintText'} isCentered>
        {label}
      </AppText>
      <AppText variant="title" isTabular isCentered>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.inputBackground,
  },
  highlighted: { borderColor: colors.accent },
});
