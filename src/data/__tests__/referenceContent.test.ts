import { z } from 'zod';
import { readCsvFixture } from '../../../test/support/readCsvFixture';
import { findAnimalClass, findSpecies } from '../../services/species/speciesLookup';
import { AGE_CLASSES, SEXES } from '../../types/entry';
import { SPECIES_CATEGORIES } from '../../types/reference';
import { REFERENCE_CONTENT } from '../referenceContent';

const { species: allSpecies, seasons, regulationLinks } = REFERENCE_CONTENT;
const text = z.string().min(3);
const localizedText = z.strictObject({ sl: text, en: text });
const monthDay = z.string().refine(value => z.iso.date().safeParse(`2027-${value}`).success);

const contentSchema = z.strictObject({
  version: z.iso.date(),
  seasonsDecree: text,
  species: z.array(
    z.strictObject({
      id: text,
      nameSl: text,
      nameEn: text,
      latin: text,
      category: z.enum(SPECIES_CATEGORIES),
      iconKey: text,
      protected: z.boolean(),
      description: localizedText,
      size: localizedText,
      habitat: localizedText,
      matingSeason: localizedText,
      aliases: z.array(text).optional(),
      lookAlikeIds: z.array(text).optional(),
      animalClasses: z
        .array(
          z.strictObject({
            sex: z.enum(SEXES),
            ageClass: z.enum(AGE_CLASSES),
            name: localizedText,
            seasonId: text,
          }),
        )
        .length(6)
        .optional(),
    }),
  ),
  seasons: z.array(
    z.strictObject({
      id: text,
      speciesId: text,
      subgroup: localizedText.nullable(),
      startMonthDay: monthDay,
      endMonthDay: monthDay,
      note: localizedText.nullable(),
      qualifier: localizedText.optional(),
    }),
  ),
  regulationLinks: z.array(
    z.strictObject({
      id: text,
      kind: z.enum(['legislation', 'resource']),
      title: localizedText,
      summary: localizedText,
      url: z.httpUrl(),
      order: z.int(),
    }),
  ),
});

test('the content matches its schema and has unique ids', () => {
  expect(contentSchema.safeParse(REFERENCE_CONTENT).error).toBeUndefined();
  for (const items of [allSpecies, seasons, regulationLinks]) {
    expect(new Set(items.map(item => item.id)).size).toBe(items.length);
  }
});

test('the 24 game species have seasons and the 16 protected species have none', () => {
  const gameIds = allSpecies.filter(species => !species.protected).map(species => species.id);
  expect([gameIds.length, allSpecies.length]).toEqual([24, 40]);
  expect(new Set(seasons.map(season => season.speciesId))).toEqual(new Set(gameIds));
});

test('the seasons equal the table of the decree', () => {
  const rows = seasons.map(({ speciesId, subgroup, startMonthDay, endMonthDay }) => {
    const { latin, nameSl, nameEn, category } = findSpecies(REFERENCE_CONTENT, speciesId);
    return {
      speciesLatin: latin,
      nameSl: nameSl.toLowerCase(),
      nameEn,
      subgroupSl: subgroup?.sl ?? '',
      subgroupEn: subgroup?.en ?? '',
      startMonthDay,
      endMonthDay,
      category,
    };
  });
  expect(rows).toEqual(readCsvFixture('seasons.csv'));
});

test('look-alikes refer to protected species', () => {
  const lookAlikeIds = allSpecies.flatMap(species => species.lookAlikeIds ?? []);
  expect(new Set(lookAlikeIds).size).toBe(12);
  expect(lookAlikeIds.filter(id => !findSpecies(REFERENCE_CONTENT, id)?.protected)).toEqual([]);
});

// Columns: first-year, second-year and adult males, then the same for females.
test.each([
  ['roe-deer', '09-01/12-31 05-01/10-31 05-01/10-31 09-01/12-31 05-01/12-31 09-01/12-31'],
  ['red-deer', '09-01/01-31 07-01/01-31 08-16/12-31 09-01/01-31 07-01/01-31 09-01/12-31'],
  ['fallow-deer', '09-01/01-31 07-01/01-31 08-16/12-31 09-01/01-31 07-01/01-31 09-01/12-31'],
  ['mouflon', '08-01/02-28 08-01/02-28 08-01/02-28 08-01/02-28 08-01/02-28 08-01/12-31'],
  ['chamois', '08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31'],
  ['alpine-ibex', '08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31 08-01/12-31'],
  ['wild-boar', '01-01/12-31 01-01/12-31 01-01/12-31 01-01/12-31 01-01/12-31 07-01/01-31'],
])('each sex and age class of %s maps to its season', (speciesId, expectedPeriods) => {
  const species = findSpecies(REFERENCE_CONTENT, speciesId);
  const periods = SEXES.flatMap(sex =>
    AGE_CLASSES.map(ageClass => {
      const { seasonId } = findAnimalClass(species, { sex, ageClass });
      const season = seasons.find(item => item.id === seasonId && item.speciesId === speciesId);
      return `${season.startMonthDay}/${season.endMonthDay}`;
    }),
  );
  expect(periods.join(' ')).toBe(expectedPeriods);
});

test('the sex and age classes of a species cover all of its seasons', () => {
  const uncoveredSeasons = seasons.filter(({ id, speciesId }) =>
    findSpecies(REFERENCE_CONTENT, speciesId).animalClasses?.every(
      ({ seasonId }) => seasonId !== id,
    ),
  );
  expect(uncoveredSeasons).toEqual([]);
});
