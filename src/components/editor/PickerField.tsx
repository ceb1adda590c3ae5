import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

interface PickerFieldProps {
  label: string;
  /** Undefined while an optional field is empty. */
  text: string | undefined;
  icon: IconName | ReactElement;
  /** Displayed after the text, outside the control. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  text,
  icon,
  trailing,
  isInvalid,
  onPress,
  style,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayedText = text ?? t('editor.optional');
  return (
    <Row gap="xs" style={[styles.field, isInvalid && styles.invalid, style]}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        {typeof icon === 'string' ? (
          <Icon name={icon} size={20} color="hintText" />
        ) : (
          <View>{icon}</View>
        )}
        <AppText color={text ? 'bodyText' : 'hintText'} style={styles.text}>
          {displayedText}
        </AppText>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.inputBackground,
  },
  invalid: { borderColor: colors.statusError },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
