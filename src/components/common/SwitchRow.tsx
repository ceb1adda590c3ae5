import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled' | 'isInline'
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, so that it can be operated with gloves. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={[styles.thumb, value && styles.activeThumb]}>
            {value && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.statusOpen,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.hintText,
  },
  activeThumb: { backgroundColor: colors.textOnPrimary },
});
