import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A translucent round control over the map. */
export function MapButton({ icon, label, onPress, isBusy }: MapButtonProps): ReactElement {
  return (
    <Touchable
      isRepeatable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={styles.button}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.bodyText} /> : <Icon name={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.translucentBackground,
  },
});
