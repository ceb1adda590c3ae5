import { seedList } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { getRecordedYears } from '../summaryScope';
import { getYearSummary, hasTotals } from '../yearSummary';

const BUCK = { type: 'harvest', speciesId: 'roe-deer', sex: 'male', ageClass: 'adult' };

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

function buildHarvestAt(localTime) {
  return { ...BUCK, occurredAt: new Date(localTime).toISOString() };
}

test('harvests are totalled by species, sex and age class', async () => {
  await seedList(database, 'Log', [
    { type: 'harvest', animalCount: 9 },
    { ...BUCK, sex: 'female', ageClass: 'firstYear', animalCount: 2, weightKg: 16 },
    { ...BUCK, weightKg: 18.1 },
    { ...BUCK, weightKg: 17.3 },
    BUCK,
    { type: 'harvest', speciesId: 'badger' },
    { ...BUCK, type: 'observation', weightKg: 20 },
  ]);
  const { harvest, speciesHarvests } = await getYearSummary(database, { year: 2027 });

  expect(harvest).toEqual({ animalCount: 15, weighedCount: 4, weightKg: 51.4 });
  expect(speciesHarvests).toMatchObject([
    {
      speciesId: 'roe-deer',
      animalCount: 5,
      classes: [
        { sex: 'male', ageClass: 'adult', animalCount: 3, weighedCount: 2, weightKg: 35.4 },
        { sex: 'female', ageClass: 'firstYear', animalCount: 2, weighedCount: 2, weightKg: 16 },
      ],
    },
    { speciesId: 'badger', animalCount: 1, weighedCount: 0, classes: [{ sex: null }] },
    { speciesId: null, animalCount: 9 },
  ]);
});

test("years and months follow the device's time zone", async () => {
  const localTimes = [
    '2026-12-31T23:59:59.999',
    '2027-01-01T00:00',
    '2027-06-30T23:59',
    '2027-07-01T00:00',
    '2027-07-01T01:30',
    '2027-12-31T23:59:59.999',
    '2028-01-01T00:00',
  ];
  await seedList(database, 'Log', localTimes.map(buildHarvestAt));

  expect(await getYearSummary(database, { year: 2027 })).toMatchObject({
    harvest: { animalCount: 5 },
    monthlyCounts: [1, 0, 0, 0, 0, 1, 2, 0, 0, 0, 0, 1],
  });
});

test('observations and damage count entries and losses count animals, in all lists or one', async () => {
  const { list } = await seedList(database, 'First', [
    { type: 'observation', animalCount: 7 },
    { type: 'event', eventKind: 'roadkill', animalCount: 2 },
    { type: 'event', eventKind: 'other' },
    { type: 'event' },
  ]);
  await seedList(database, 'Second', [
    BUCK,
    { type: 'damage' },
    { type: 'event', eventKind: 'roadkill' },
    { type: 'event', eventKind: 'foundDead' },
  ]);

  expect((await getYearSummary(database, { year: 2027 })).categoryCounts).toEqual([1, 1, 3, 1]);
  expect(await getYearSummary(database, { year: 2027, listId: list.id })).toMatchObject({
    harvest: { animalCount: 0 },
    categoryCounts: [1, 0, 2, 0],
  });
  expect(hasTotals(await getYearSummary(database, { year: 2026 }))).toBe(false);
});

test('a year with only facilities or plans is not a recorded year', async () => {
  await seedList(database, 'Log', [
    ...['2027-01-01T00:00', '2024-12-31T23:59', '2024-05-01T05:00'].map(buildHarvestAt),
    { type: 'facility', occurredAt: '2025-06-01T00:00:00.000Z' },
    { type: 'plannedActivity', occurredAt: '2028-06-01T00:00:00.000Z' },
  ]);

  expect(await getRecordedYears(database)).toEqual([2027, 2024]);
});
