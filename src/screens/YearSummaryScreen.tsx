import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { LoadErrorState } from '../components/common/LoadErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { ClubExportButton } from '../components/summary/ClubExportButton';
import { ScopeBar } from '../components/summary/ScopeBar';
import { SummarySections } from '../components/summary/SummarySections';
import { useYearSummary } from '../hooks/summary/useYearSummary';
import { hasTotals } from '../services/summary/yearSummary';

export default function YearSummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { selection, summary, isError, reloadSummary } = useYearSummary();
  const listName = selection.lists.find(({ id }) => id === summary?.scope.listId)?.name;

  function renderSummary(): ReactElement {
    if (isError) {
      return <LoadErrorState onRetry={reloadSummary} />;
    }
    if (!summary) {
      return <LoadingState />;
    }
    return hasTotals(summary) ? (
      <SummarySections summary={summary} listName={listName} />
    ) : (
      <EmptyState
        icon="chart-bar"
        title={t('summary.emptyTitle', { year: summary.scope.year })}
        message={t('summary.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('summary.title')}
      footer={
        !isError &&
        summary &&
        hasTotals(summary) && <ClubExportButton summary={summary} listName={listName} />
      }
    >
      <ScrollContent>
        {summary && <ScopeBar {...selection} />}
        {renderSummary()}
      </ScrollContent>
    </Screen>
  );
}
