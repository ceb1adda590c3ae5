import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useExport, type FileDestination } from '../../hooks/exchange/useExport';
import { useImport } from '../../hooks/exchange/useImport';
import { getEntries } from '../../services/entries/entryRepository';
import type { ExportFormat } from '../../services/exchange/export/exportTypes';
import type { List } from '../../types/entry';
import { ActionTile } from '../common/ActionTile';
import { Row } from '../common/Row';
import { ExportFormatSheet } from './ExportFormatSheet';
import { ImportStatus } from './ImportStatus';
import { ProgressDialog } from './ProgressDialog';

interface ListExchangeActionsProps {
  list: List;
  entryCount: number;
}

/**
 * The Export, Import and Share buttons of List detail. Export saves a file in a chosen format. Share
 * sends it, with a note that tells the recipient how to open it.
 */
export function ListExchangeActions({ list, entryCount }: ListExchangeActionsProps): ReactElement {
  const { t } = useTranslation();
  const { database } = usePlatform();
  const { progress, startExport } = useExport();
  const importFlow = useImport();
  const [selectedDestination, setSelectedDestination] = useState<FileDestination | null>(null);

  function exportList(format: ExportFormat, destination: FileDestination): void {
    setSelectedDestination(null);
    void startExport({
      list,
      format,
      destination,
      message: t('exchange.shareMessage', { name: list.name, count: entryCount }),
      loadEntries: () => getEntries(database, { listId: list.id }),
    });
  }

  return (
    <>
      <Row>
        <ActionTile
          icon="tray-arrow-up"
          label={t('exchange.export')}
          isDisabled={entryCount === 0}
          onPress={() => setSelectedDestination('save')}
        />
        <ActionTile
          icon="tray-arrow-down"
          label={t('exchange.import')}
          onPress={importFlow.pickDocument}
        />
        <ActionTile
          icon="share-variant"
          label={t('common.share')}
          isDisabled={entryCount === 0}
          onPress={() => setSelectedDestination('share')}
        />
      </Row>
      {selectedDestination && (
        <ExportFormatSheet
          title={t(`exchange.formatTitles.${selectedDestination}`)}
          listName={list.name}
          onSelect={format => exportList(format, selectedDestination)}
          onClose={() => setSelectedDestination(null)}
        />
      )}
      <ProgressDialog title={t('exchange.exporting')} progress={progress} />
      <ImportStatus flow={importFlow} />
    </>
  );
}
