import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useNow } from '../../hooks/common/useNow';
import { useNotificationPref } from '../../hooks/notifications/useNotificationPref';
import { buildNotification } from '../../services/notifications/buildNotification';
import { planSeasonEvents } from '../../services/notifications/planSeasonEvents';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function NextNotification(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { referenceContent } = usePlatform();
  const { formatDateTime } = useFormatters();
  const { pref } = useNotificationPref();
  const nextEvent = planSeasonEvents(referenceContent.seasons, pref, useNow()).at(0);
  if (!nextEvent) {
    return null;
  }
  return (
    <Section title={t('notifications.next')}>
      <RowGroup>
        <ListRow
          icon="bell-ring-outline"
          title={formatDateTime(nextEvent.time)}
          subtitle={buildNotification(nextEvent, referenceContent, language, t).body}
        />
      </RowGroup>
    </Section>
  );
}
