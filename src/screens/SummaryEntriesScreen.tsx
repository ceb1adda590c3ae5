import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { EntryList } from '../components/entries/EntryList';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import type { Entry } from '../types/entry';

export default function SummaryEntriesScreen({
  route,
  navigation,
}: StackScreenProps<'SummaryEntries'>): ReactElement {
  const { t } = useTranslation();
  const { title, scopeLabel, filter } = route.params;
  const openEntry = useCallback(
    (entry: Entry) => navigation.navigate('EntryDetail', { entryId: entry.id }),
    [navigation],
  );
  return (
    <Screen title={title}>
      <EntryList
        filter={filter}
        onEntryPress={openEntry}
        header={
          <View style={styles.header}>
            <SectionTitle title={scopeLabel} />
          </View>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('entries.noMatch')}
            action={{ label: t('summary.backToSummary'), onPress: navigation.goBack }}
          />
        }
        contentStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
