import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/common/useLanguage';
import type { SeasonStatus } from '../../services/seasons/seasonStatus';
import { Badge } from '../common/Badge';

/** Only an unrestricted "Open" is filled. */
export function SeasonBadge({
  status: { isOpen, season },
}: {
  status: SeasonStatus;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!isOpen) {
    return <Badge label={t('seasons.closed')} />;
  }
  return season.qualifier ? (
    <Badge
      label={t('seasons.openWithQualifier', { qualifier: season.qualifier[language] })}
      color="statusOpen"
    />
  ) : (
    <Badge label={t('seasons.open')} color="statusOpen" isFilled />
  );
}
