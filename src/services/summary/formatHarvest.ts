import {
  formatAnimalClass,
  formatSpeciesName,
  joinTextParts,
  type EntryFormatContext,
} from '../entries/formatEntry';
import type { ClassHarvest, HarvestTotals, SpeciesHarvest } from './harvestTotals';

export function formatSpeciesLabel(harvest: SpeciesHarvest, context: EntryFormatContext): string {
  return formatSpeciesName(harvest, context) ?? context.t('summary.noSpecies');
}

export function formatClassLabel(
  { speciesId, sex, ageClass }: ClassHarvest,
  context: EntryFormatContext,
): string {
  const animal = { speciesId, sex: sex ?? undefined, ageClass: ageClass ?? undefined };
  return formatAnimalClass(animal, context) || context.t('summary.noClass');
}

/** "36.5 kg", or "36.5 kg · 2 of 3 weighed" when some weights are missing. */
export function formatHarvestWeight(
  { animalCount, weighedCount, weightKg }: HarvestTotals,
  { t, formatters: { formatNumber } }: EntryFormatContext,
): string {
  if (weighedCount === 0) {
    return t('summary.noWeight');
  }
  return joinTextParts([
    `${formatNumber(weightKg, weightKg < 1 ? 3 : 1)} kg`,
    weighedCount < animalCount &&
      t('summary.partlyWeighed', {
        weighedCount: formatNumber(weighedCount),
        animalCount: formatNumber(animalCount),
      }),
  ]);
}
