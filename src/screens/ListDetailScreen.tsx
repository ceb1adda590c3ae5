import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ListActions } from '../components/lists/ListActions';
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
  const { listId } = route.params;
  const summariesQuery = useListSummaries();
  const summary = summariesQuery.data?.find(({ list }) => list.id === listId);
  const addEntry = (): void => navigation.navigate('EntryEditor', { preset: { listId } });
  return (
    <Screen
      title={summary?.list.name ?? t('navigation.Lists')}
      actions={summary && <ListOptionsButton {...summary} onDeleted={navigation.goBack} />}
      footer={summary && <ListActions {...summary} onAddEntry={addEntry} />}
    >
      {summary ? (
        <ListEntries key={listId} {...summary} onAddEntry={addEntry} />
      ) : (
        <QueryFallback query={summariesQuery} notFoundTitle={t('lists.notFound')} />
      )}
    </Screen>
  );
}
