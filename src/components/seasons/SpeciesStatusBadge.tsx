import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { Badge } from '../common/Badge';
import { SeasonBadge } from './SeasonBadge';

export function SpeciesStatusBadge({ status }: { status: SpeciesStatus }): ReactElement {
  const { t } = useTranslation();
  const { species, seasonStatuses, openSeasonCount } = status;
  if (species.protected) {
    return <Badge label={t('seasons.protected')} color="statusError" />;
  }
  if (openSeasonCount === 0) {
    return <Badge label={t('seasons.closed')} />;
  }
  if (openSeasonCount < seasonStatuses.length) {
    return (
      <Badge
        label={t('seasons.partlyOpen', { openSeasonCount, seasonCount: seasonStatuses.length })}
        color="statusOpen"
      />
    );
  }
  return (
    <SeasonBadge
      status={seasonStatuses.find(({ season }) => season.qualifier) ?? seasonStatuses[0]}
    />
  );
}
