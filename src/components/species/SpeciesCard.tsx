import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { Card } from '../common/Card';
import { SpeciesSummary } from './SpeciesSummary';

interface SpeciesCardProps {
  status: SpeciesStatus;
  hasBadge?: boolean;
}

export const SpeciesCard = memo(({ status, hasBadge }: SpeciesCardProps): ReactElement => {
  const navigation = useNavigation();

  function openSpecies(): void {
    // The screen has lost focus by the second press of a double tap.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('SpeciesDetail', { speciesId: status.species.id }));
    }
  }

  return (
    <Card onPress={openSpecies}>
      <SpeciesSummary status={status} hasBadge={hasBadge} />
    </Card>
  );
});
