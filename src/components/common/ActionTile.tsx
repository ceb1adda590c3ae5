import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

/** A button with its icon above its label. Up to four share one `Row`. */
export function ActionTile({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: ActionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
});
