import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { LoadErrorState } from '../common/LoadErrorState';
import { LoadingState } from '../common/LoadingState';

interface QueryFallbackProps {
  query: UseQueryResult;
  notFoundTitle: string;
}

/** The body of a detail screen whose record is loading, unreadable or deleted. */
export function QueryFallback({ query, notFoundTitle }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.isFetching) {
    return <LoadingState />;
  }
  if (query.isError) {
    return <LoadErrorState onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      icon="trash-can-outline"
      title={notFoundTitle}
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}
