import type { ReactElement } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import { useExport } from '../../hooks/exchange/useExport';
import { getEntries } from '../../services/entries/entryRepository';
import { buildTotalsSheet } from '../../services/summary/buildTotalsSheet';
import { buildScopeFilter } from '../../services/summary/summaryScope';
import type { YearSummary } from '../../services/summary/yearSummary';
import { Button } from '../common/Button';
import { ProgressDialog } from '../exchange/ProgressDialog';

interface ClubExportButtonProps {
  summary: YearSummary;
  listName: string | undefined;
}

export function ClubExportButton({ summary, listName }: ClubExportButtonProps): ReactElement {
  const context = useEntryFormatContext();
  const { database } = usePlatform();
  const { progress, startExport } = useExport();
  const { t } = context;

  function exportYear(): Promise<void> {
    const yearName = t('summary.exportName', { year: summary.scope.year });
    const name = listName ? `${yearName} – ${listName}` : yearName;
    return startExport({
      format: 'xlsx',
      destination: 'share',
      list: { name },
      extraSheet: buildTotalsSheet(summary, name, context),
      loadEntries: () => getEntries(database, buildScopeFilter(summary.scope)),
    });
  }

  return (
    <>
      <Button icon="tray-arrow-up" label={t('summary.exportForClub')} onPress={exportYear} />
      <ProgressDialog title={t('exchange.exporting')} progress={progress} />
    </>
  );
}
