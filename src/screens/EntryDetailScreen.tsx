import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { EntryActions } from '../components/entries/EntryActions';
import { EntryDetails } from '../components/entries/EntryDetails';
import { EntryHeading } from '../components/entries/EntryHeading';
import { EntryShortcuts } from '../components/entries/EntryShortcuts';
import { QueryFallback } from '../components/lists/QueryFallback';
import { PlanBriefing } from '../components/planning/PlanBriefing';
import { useEntry } from '../hooks/entries/useEntry';
import type { StackScreenProps } from '../navigation/routes';

export default function EntryDetailScreen({
  route,
  navigation,
}: StackScreenProps<'EntryDetail'>): ReactElement {
  const { t } = useTranslation();
  const entryQuery = useEntry(route.params.entryId);
  const entry = entryQuery.data;
  return (
    <Screen
      title={t('entries.screenTitle')}
      footer={entry && <EntryActions entry={entry} onDeleted={navigation.goBack} />}
    >
      {entry ? (
        <ScrollContent>
          <EntryHeading entry={entry} />
          <EntryShortcuts entry={entry} />
          {entry.type === 'plannedActivity' ? (
            <PlanBriefing plan={entry} />
          ) : (
            <Card>
              <EntryDetails entry={entry} />
            </Card>
          )}
        </ScrollContent>
      ) : (
        <QueryFallback query={entryQuery} notFoundTitle={t('entries.notFound')} />
      )}
    </Screen>
  );
}
