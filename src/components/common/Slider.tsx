import CommunitySlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { IconButton } from './IconButton';

interface SliderProps {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  onChange(value: number): void;
  onSlidingStart?(): void;
}

/** The system slider between two step buttons, because its thumb is too small for gloves. */
export function Slider({
  label,
  decrementLabel,
  incrementLabel,
  value,
  maxValue,
  valueText,
  onChange,
  onSlidingStart,
}: SliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={decrementLabel}
        onPress={() => onChange(Math.max(value - 1, 0))}
      />
      <CommunitySlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        maximumValue={Math.max(maxValue, 1)}
        disabled={maxValue < 1}
        step={1}
        tapToSeek
        onValueChange={onChange}
        onSlidingStart={onSlidingStart}
        thumbSize={28}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
      />
      <IconButton
        icon="chevron-right"
        label={incrementLabel}
        onPress={() => onChange(Math.min(value + 1, maxValue))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
