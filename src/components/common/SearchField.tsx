import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_COLOR_PROPS } from './inputColors';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText(value: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        {...INPUT_COLOR_PROPS}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="hintText" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          color="hintText"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE - spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
    color: colors.bodyText,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
