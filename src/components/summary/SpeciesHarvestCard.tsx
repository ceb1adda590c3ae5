import type { ReactElement } from 'react';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import type { EntryFilter } from '../../services/entries/entryFilter';
import { joinTextParts } from '../../services/entries/formatEntry';
import { findSpecies } from '../../services/species/speciesLookup';
import {
  formatClassLabel,
  formatHarvestWeight,
  formatSpeciesLabel,
} from '../../services/summary/formatHarvest';
import type { SpeciesHarvest } from '../../services/summary/harvestTotals';
import { RowGroup } from '../common/RowGroup';
import { SpeciesIcon } from '../species/SpeciesIcon';
import { CountRow } from './CountRow';

interface SpeciesHarvestCardProps {
  harvest: SpeciesHarvest;
  onOpenEntries(title: string, filter: EntryFilter): void;
}

export function SpeciesHarvestCard({
  harvest,
  onOpenEntries,
}: SpeciesHarvestCardProps): ReactElement {
  const context = useEntryFormatContext();
  const species = findSpecies(context.referenceContent, harvest.speciesId);
  const speciesLabel = formatSpeciesLabel(harvest, context);
  const filter: EntryFilter = { types: ['harvest'], speciesId: harvest.speciesId };
  const hasClasses = harvest.classes.some(({ sex, ageClass }) => sex || ageClass);
  return (
    <RowGroup>
      <CountRow
        isTotal
        leading={species && <SpeciesIcon species={species} size={40} />}
        title={speciesLabel}
        subtitle={formatHarvestWeight(harvest, context)}
        count={harvest.animalCount}
        onPress={() => onOpenEntries(speciesLabel, filter)}
      />
      {hasClasses &&
        harvest.classes.map(classHarvest => {
          const { sex, ageClass, animalCount } = classHarvest;
          const classLabel = formatClassLabel(classHarvest, context);
          return (
            <CountRow
              key={`${sex} ${ageClass}`}
              title={classLabel}
              subtitle={formatHarvestWeight(classHarvest, context)}
              count={animalCount}
              onPress={() =>
                onOpenEntries(joinTextParts([speciesLabel, classLabel]), {
                  ...filter,
                  sex,
                  ageClass,
                })
              }
            />
          );
        })}
    </RowGroup>
  );
}
