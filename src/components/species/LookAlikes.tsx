import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import type { Species } from '../../types/reference';
import { Section } from '../common/Section';
import { SpeciesCard } from './SpeciesCard';

interface LookAlikesProps {
  species: Species;
  statuses: readonly SpeciesStatus[];
}

/**
 * Links a game species to its protected look-alikes, and a protected one back to the game species.
 * The screen of a protected species never shows an "Open" badge, which could be read as its own.
 */
export function LookAlikes({ species, statuses }: LookAlikesProps): ReactElement | null {
  const { t } = useTranslation();
  const lookAlikeStatuses = statuses.filter(
    ({ species: other }) =>
      species.lookAlikeIds?.includes(other.id) || other.lookAlikeIds?.includes(species.id),
  );
  if (lookAlikeStatuses.length === 0) {
    return null;
  }
  return (
    <Section title={species.protected ? t('game.gameLookAlikes') : t('game.protectedLookAlikes')}>
      {lookAlikeStatuses.map(status => (
        <SpeciesCard key={status.species.id} status={status} hasBadge={!species.protected} />
      ))}
    </Section>
  );
}
