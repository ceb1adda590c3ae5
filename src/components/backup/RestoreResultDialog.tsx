import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { RestoreResult } from '../../services/backup/restoreBackup';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';

const COUNT_NAMES = [
  'addedListCount',
  'addedEntryCount',
  'updatedEntryCount',
  'addedFileCount',
  'keptEntryCount',
] as const;

interface RestoreResultDialogProps {
  result: RestoreResult;
  onClose(): void;
}

export function RestoreResultDialog({ result, onClose }: RestoreResultDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  return (
    <Dialog
      title={t('backup.restored')}
      message={t('backup.restoredMessage', { time: formatDateTime(result.createdAt) })}
      onClose={onClose}
    >
      {COUNT_NAMES.filter(name => name === 'addedEntryCount' || result[name] > 0).map(name => (
        <Row key={name} accessible>
          <AppText style={styles.label}>{t(`backup.counts.${name}`)}</AppText>
          <AppText variant="title" color="accent" isTabular>
            {formatNumber(result[name])}
          </AppText>
        </Row>
      ))}
      {result.missingFileCount > 0 && (
        <Banner message={t('backup.missingFiles', { count: result.missingFileCount })} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
