import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

function RecoveryCard({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Card>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.crashAction'), onPress: resetErrorBoundary }}
        />
      </Card>
    </View>
  );
}

/** Recovering remounts `children`, which returns navigation to its first screen. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryCard}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
