import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../services/exchange/import/importDocument';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ImportSummary } from './ImportSummary';
import { SkippedRowList } from './SkippedRowList';

/** Up to this many skipped rows, the sheet is only as tall as its content. */
const MAX_INLINE_ROW_COUNT = 10;

interface ImportResultSheetProps {
  result: ImportResult;
  onPickAnother(): void;
  onClose(): void;
}

export function ImportResultSheet({
  result,
  onPickAnother,
  onClose,
}: ImportResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, skippedRows } = result;
  const isVirtualized = skippedRows.length > MAX_INLINE_ROW_COUNT;

  function openList(listId: string): void {
    onClose();
    navigation.dispatch(StackActions.push('ListDetail', { listId }));
  }

  return (
    <Sheet
      title={list ? t('exchange.importFinished') : t('exchange.nothingImported')}
      subtitle={list?.name}
      onClose={onClose}
      hasOwnScroll={isVirtualized}
      footer={
        list ? (
          <Button label={t('exchange.openList')} onPress={() => openList(list.id)} />
        ) : (
          <Button label={t('exchange.pickAnotherFile')} onPress={onPickAnother} />
        )
      }
    >
      <SkippedRowList
        skippedRows={skippedRows}
        header={<ImportSummary result={result} />}
        isVirtualized={isVirtualized}
      />
    </Sheet>
  );
}
