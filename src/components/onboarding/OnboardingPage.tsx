import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { Button, type ButtonProps } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';

interface OnboardingPageProps {
  actions: readonly ButtonProps[];
  children: ReactNode;
}

export function OnboardingPage({ actions, children }: OnboardingPageProps): ReactElement {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollContent>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { justifyContent: 'center' },
  actions: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
