import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { Card } from '../common/Card';
import { SpeciesSummary } from './SpeciesSummary';

export const SpeciesCard = memo(({ status }: { status: SpeciesStatus }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.dispatch(StackActions.push('SpeciesDetail', { speciesId: status.species.id }))
      }
    >
      <SpeciesSummary status={status} />
    </Card>
  );
});
