import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** With `onPress`, it must not be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  role?: 'button' | 'link' | 'switch' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Takes only the width of its content. On a phone, a growing row fills a whole wrapping line. */
  isInline?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  role = 'button',
  isChecked,
  isDisabled,
  isInline,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color="headingText" />)}
      <View style={[styles.text, !isInline && styles.growing]}>
        <AppText>{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="hintText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
  growing: { flexGrow: 1 },
});
