import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { Card } from '../common/Card';
import { SpeciesSummary } from '../species/SpeciesSummary';
import { SeasonRow } from './SeasonRow';

interface SeasonCardProps {
  status: SpeciesStatus;
  date: Date;
  isOpenOnly?: boolean;
  /** Adds the species' name and makes the card open its detail screen. */
  hasSpeciesLink?: boolean;
}

export const SeasonCard = memo(
  ({ status, date, isOpenOnly, hasSpeciesLink }: SeasonCardProps): ReactElement => {
    const navigation = useNavigation();
    const { species, seasonStatuses, openSeasonCount } = status;
    return (
      <Card
        edgeColor={openSeasonCount > 0 ? 'statusOpen' : 'outline'}
        onPress={
          hasSpeciesLink
            ? () => navigation.navigate('SpeciesDetail', { speciesId: species.id })
            : undefined
        }
      >
        {hasSpeciesLink && <SpeciesSummary status={status} />}
        {seasonStatuses
          .filter(({ isOpen }) => isOpen || !isOpenOnly)
          .map(seasonStatus => (
            <SeasonRow
              key={seasonStatus.season.id}
              status={seasonStatus}
              date={date}
              hasBadge={seasonStatuses.length > 1}
            />
          ))}
      </Card>
    );
  },
);
