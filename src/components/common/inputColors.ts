import { Platform, type TextInputProps } from 'react-native';
import { colors } from '../../theme';

export const INPUT_COLOR_PROPS: TextInputProps = {
  placeholderTextColor: colors.hintText,
  keyboardAppearance: 'dark',
  // Android would paint it opaque behind the light text. Its theme supplies a translucent accent.
  selectionColor: Platform.OS === 'android' ? undefined : colors.accent,
};
