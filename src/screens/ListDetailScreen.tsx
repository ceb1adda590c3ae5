import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ListExchangeActions } from '../components/exchange/ListExchangeActions';
import { ListEntries } from '../components/lists/ListEntries';
import { ListOptionsButton } from '../components/lists/ListOptionsButton';
import { QueryFallback } from '../components/lists/QueryFallback';
import { useListSummaries } from '../hooks/lists/useListSummaries';
import type { StackScreenProps } from '../navigation/routes';

export default function ListDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ListDetail'>): ReactElement {
  const { t } = useTranslation();
  const summariesQuery = useListSummaries();
  const summary = summariesQuery.data?.find(({ list }) => list.id === route.params.listId);
  return (
    <Screen
      title={summary?.list.name ?? t('navigation.Lists')}
      actions={summary && <ListOptionsButton {...summary} onDeleted={navigation.goBack} />}
      footer={summary && <ListExchangeActions {...summary} />}
    >
      {summary ? (
        <ListEntries key={summary.list.id} {...summary} />
      ) : (
        <QueryFallback query={summariesQuery} notFoundTitle={t('lists.notFound')} />
      )}
    </Screen>
  );
}
