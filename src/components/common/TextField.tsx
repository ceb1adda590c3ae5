import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { INPUT_COLOR_PROPS } from './inputColors';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
  hint?: string;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="section" color="headingText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...INPUT_COLOR_PROPS}
        // iOS brings a multiline field above the keyboard only when the field itself cannot scroll.
        scrollEnabled={false}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          !!errorMessage && styles.invalid,
        ]}
      />
      <FieldError message={errorMessage} />
      {!errorMessage && !!hint && (
        <AppText variant="caption" color="hintText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.inputBackground,
    color: colors.bodyText,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  invalid: { borderColor: colors.statusError },
});
