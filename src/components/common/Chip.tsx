import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for a filter, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'textOnPrimary' : 'bodyText';
  const visibleIcon = icon ?? (isSelected ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.inputBackground,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.statusOpen },
  label: { flexShrink: 1 },
});
