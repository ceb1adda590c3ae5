import { AGE_CLASSES, SEXES, type AgeClass, type Sex } from '../../types/entry';

export interface HarvestTotals {
  animalCount: number;
  /** The animals of the entries that have a weight. An entry's weight covers all its animals. */
  weighedCount: number;
  weightKg: number;
}

export interface ClassHarvest extends HarvestTotals {
  speciesId: string | null;
  sex: Sex | null;
  ageClass: AgeClass | null;
}

export interface SpeciesHarvest extends HarvestTotals {
  speciesId: string | null;
  classes: ClassHarvest[];
}

const SEX_ORDER = [...SEXES, null];
const AGE_CLASS_ORDER = [null, ...AGE_CLASSES].reverse();

/** Removes the binary rounding error of a sum. */
function roundToGrams(weightKg: number): number {
  return Math.round(weightKg * 1000) / 1000;
}

export function sumHarvests(harvests: readonly HarvestTotals[]): HarvestTotals {
  const sumField = (fieldName: keyof HarvestTotals): number =>
    harvests.reduce((total, harvest) => total + harvest[fieldName], 0);
  return {
    animalCount: sumField('animalCount'),
    weighedCount: sumField('weighedCount'),
    weightKg: roundToGrams(sumField('weightKg')),
  };
}

function compareClasses(left: ClassHarvest, right: ClassHarvest): number {
  return (
    SEX_ORDER.indexOf(left.sex) - SEX_ORDER.indexOf(right.sex) ||
    AGE_CLASS_ORDER.indexOf(left.ageClass) - AGE_CLASS_ORDER.indexOf(right.ageClass)
  );
}

/** The most harvested species is first, and entries without a species are last. */
export function groupBySpecies(classHarvests: readonly ClassHarvest[]): SpeciesHarvest[] {
  return [...new Set(classHarvests.map(({ speciesId }) => speciesId))]
    .map(speciesId => {
      const classes = classHarvests
        .filter(harvest => harvest.speciesId === speciesId)
        .map(harvest => ({ ...harvest, weightKg: roundToGrams(harvest.weightKg) }))
        .sort(compareClasses);
      return { speciesId, classes, ...sumHarvests(classes) };
    })
    .sort(
      (left, right) =>
        Number(left.speciesId === null) - Number(right.speciesId === null) ||
        right.animalCount - left.animalCount ||
        (String(left.speciesId) < String(right.speciesId) ? -1 : 1),
    );
}
