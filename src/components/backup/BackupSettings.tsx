import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { STORED_LAST_BACKUP } from '../../services/backup/lastBackup';
import { joinTextParts } from '../../services/entries/formatEntry';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { BackupButton } from './BackupButton';
import { RestoreButton } from './RestoreButton';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize, formatDateTime } = useFormatters();
  const { value: lastBackup } = useStoredValue(STORED_LAST_BACKUP);
  return (
    <Section title={t('backup.title')}>
      <Card>
        {lastBackup === null && (
          <ListRow icon="archive-alert-outline" title={t('backup.noBackup')} />
        )}
        {lastBackup && (
          <ListRow
            icon="archive-check-outline"
            title={t('backup.lastBackup')}
            subtitle={joinTextParts([
              formatDateTime(lastBackup.createdAt),
              formatByteSize(lastBackup.sizeBytes),
            ])}
          />
        )}
        {!!lastBackup?.missingFileCount && (
          <Banner message={t('backup.missingFiles', { count: lastBackup.missingFileCount })} />
        )}
        <AppText variant="caption" color="hintText">
          {t('backup.description')}
        </AppText>
        <BackupButton />
        <RestoreButton />
        <AppText variant="caption" color="hintText">
          {t('backup.restoreDescription')}
        </AppText>
      </Card>
    </Section>
  );
}
