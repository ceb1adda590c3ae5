import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function Badge({ label, color = 'hintText', isFilled }: BadgeProps): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[color] },
        isFilled && { backgroundColor: colors[color] },
      ]}
    >
      <AppText variant="badge" color={isFilled ? 'textOnBright' : color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
