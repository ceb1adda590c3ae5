import { capitalizeFirstLetter } from '../common/formatters';
import type { EntryFormatContext } from '../entries/formatEntry';
import type { ExportSource } from '../exchange/export/exportTypes';
import { formatClassLabel, formatSpeciesLabel } from './formatHarvest';
import type { HarvestTotals, SpeciesHarvest } from './harvestTotals';
import { getMonthStart } from './summaryScope';
import { COUNTED_CATEGORIES, type YearSummary } from './yearSummary';

type TotalsSheet = NonNullable<ExportSource['extraSheet']>;
type SheetRow = TotalsSheet['rows'][number];

const HARVEST_COLUMNS = [
  'species',
  'animalClass',
  'sex',
  'ageClass',
  'animals',
  'weight',
  'weighed',
] as const;

function buildTotalCells({ animalCount, weightKg, weighedCount }: HarvestTotals): SheetRow {
  return [animalCount, weighedCount > 0 ? weightKg : null, weighedCount];
}

function buildSpeciesRows(harvest: SpeciesHarvest, context: EntryFormatContext): SheetRow[] {
  const { t } = context;
  const speciesLabel = formatSpeciesLabel(harvest, context);
  const classRows = harvest.classes.map(classHarvest => [
    speciesLabel,
    formatClassLabel(classHarvest, context),
    classHarvest.sex && t(`entries.sexes.${classHarvest.sex}`),
    classHarvest.ageClass && t(`entries.ageClasses.${classHarvest.ageClass}`),
    ...buildTotalCells(classHarvest),
  ]);
  const subtotalRow = [
    speciesLabel,
    t('summary.sheet.total'),
    null,
    null,
    ...buildTotalCells(harvest),
  ];
  return classRows.length > 1 ? [...classRows, subtotalRow] : classRows;
}

export function buildTotalsSheet(
  summary: YearSummary,
  title: string,
  context: EntryFormatContext,
): TotalsSheet {
  const { t, formatters } = context;
  return {
    name: t('summary.sheet.name'),
    rows: [
      [title],
      [],
      [t('entries.types.harvest')],
      HARVEST_COLUMNS.map(column => t(`summary.sheet.${column}`)),
      ...summary.speciesHarvests.flatMap(harvest => buildSpeciesRows(harvest, context)),
      [t('summary.sheet.total'), null, null, null, ...buildTotalCells(summary.harvest)],
      [],
      [t('summary.byMonth'), t('summary.sheet.animals')],
      ...summary.monthlyCounts.map((count, monthIndex) => [
        capitalizeFirstLetter(
          formatters.formatDatePattern(getMonthStart(summary.scope.year, monthIndex), 'LLLL'),
        ),
        count,
      ]),
      [],
      [t('summary.otherRecords'), t('summary.sheet.animals'), t('summary.sheet.entries')],
      ...COUNTED_CATEGORIES.map(({ name, unit }, categoryIndex) => {
        const count = summary.categoryCounts[categoryIndex];
        return [t(`summary.categories.${name}`), ...(unit === 'animals' ? [count] : [null, count])];
      }),
    ],
  };
}
