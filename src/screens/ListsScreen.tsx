import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LoadErrorState } from '../components/common/LoadErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { ImportButton } from '../components/exchange/ImportButton';
import { ListCard } from '../components/lists/ListCard';
import { ListNameDialog } from '../components/lists/ListNameDialog';
import { UnsavedDraftBanner } from '../components/lists/UnsavedDraftBanner';
import { UpcomingPlans } from '../components/planning/UpcomingPlans';
import { YearSummaryCard } from '../components/summary/YearSummaryCard';
import { useListSummaries } from '../hooks/lists/useListSummaries';

export default function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: summaries, isPending, isError, isSuccess, refetch } = useListSummaries();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = (): void => setIsDialogOpen(true);
  const closeDialog = (): void => setIsDialogOpen(false);
  const hasLists = isSuccess && summaries.length > 0;

  return (
    <Screen
      title={t('navigation.Lists')}
      footer={
        <Row isWrapping>
          {/* Mounted in every state: it holds the result of the import that adds the first list. */}
          <ImportButton style={styles.footerButton} />
          {hasLists && (
            <Button
              icon="plus"
              label={t('lists.newList')}
              onPress={openDialog}
              style={styles.footerButton}
            />
          )}
        </Row>
      }
    >
      <ScrollContent>
        <UnsavedDraftBanner />
        <UpcomingPlans />
        {isPending && <LoadingState />}
        {isError && <LoadErrorState onRetry={refetch} />}
        {isSuccess && !hasLists && (
          <EmptyState
            icon="format-list-bulleted"
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
            action={{ icon: 'plus', label: t('lists.createFirst'), onPress: openDialog }}
          />
        )}
        {hasLists && <YearSummaryCard />}
        {hasLists && (
          <Section title={t('lists.sectionTitle')}>
            {summaries.map(summary => (
              <ListCard key={summary.list.id} {...summary} />
            ))}
          </Section>
        )}
      </ScrollContent>
      {isDialogOpen && <ListNameDialog onSaved={closeDialog} onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
