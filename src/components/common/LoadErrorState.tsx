import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Displayed when reading from the device's storage fails. */
export function LoadErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
