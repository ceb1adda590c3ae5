import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The main action. It stays at the bottom edge, above the keyboard. */
  footer?: ReactNode;
}

/** Header, safe areas and keyboard avoidance. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Screens with the menu button sit above the tab bar, which applies the bottom inset itself.
  const paddingBottom = headerProps.navigationButton === 'menu' ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...headerProps} />
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
