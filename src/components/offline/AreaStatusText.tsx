import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { OfflineArea } from '../../services/offline/offlineArea';
import { AppText } from '../common/AppText';

const STATUS_COLORS = {
  downloading: 'hintText',
  waiting: 'statusWarning',
  paused: 'statusWarning',
  interrupted: 'statusError',
  storageFailed: 'statusError',
  complete: 'statusOpen',
  deleting: 'hintText',
} as const;

export function AreaStatusText({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize, formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const status = area.status === 'downloading' && !isOnline ? 'waiting' : area.status;
  return (
    <AppText variant="caption" color={STATUS_COLORS[status]} isTabular>
      {t(`offline.statuses.${status}`, {
        percent: area.progressPercent,
        size: formatByteSize(area.sizeBytes).replace(' ', '\u00a0'),
        date: formatDate(area.updatedAt),
      })}
    </AppText>
  );
}
