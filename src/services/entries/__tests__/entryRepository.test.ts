import { seedList } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { ENTRY_PAGE_SIZE, getEntries, getEntryPage } from '../entryRepository';

const CONTENTS = [
  { title: 'Preža nad Čistino', type: 'facility', facilityKind: 'hide' },
  { title: 'A', type: 'harvest', speciesId: 'red-deer', sex: 'male', ageClass: 'adult' },
  { title: 'B', type: 'harvest', speciesId: 'red-deer', sex: 'female', ageClass: 'adult' },
  { title: 'C', type: 'harvest', speciesId: 'red-fox', tagNumber: 'SI-4711' },
  { title: 'D', type: 'event', speciesId: 'red-deer', eventKind: 'roadkill' },
  { title: 'E', type: 'damage', cropName: 'Pšenica', description: "100% of Jože's field" },
].map((content, index) => ({ ...content, occurredAt: `2027-01-0${6 - index}T06:00:00.000Z` }));

let platform;

async function getTitles(filter) {
  return (await getEntryPage(platform, filter)).entries.map(entry => entry.title);
}

beforeEach(async () => {
  platform = { database: await createMigratedDatabase(), referenceContent: REFERENCE_CONTENT };
});

test.each([
  ['preza', ['Preža nad Čistino']],
  ['  CISTINO   PREŽA ', ['Preža nad Čistino']],
  ['Prez\u030ca', ['Preža nad Čistino']],
  ['4711', ['C']],
  ['psenica', ['E']],
  ['red deer', ['A', 'B', 'D']],
  ['jelenjad', ['A', 'B', 'D']],
  ['vulpes', ['C']],
  ['lisica 4711', ['C']],
  ['kosuta', ['B']],
  ['stag', ['A']],
  ["joze's", ['E']],
  ['%', ['E']],
  ['_', []],
  ['preza lisica', []],
])('the query %j matches %j', async (query, expectedTitles) => {
  await seedList(platform.database, 'Log', CONTENTS);
  expect(await getTitles({ query })).toEqual(expectedTitles);
});

test('a query of many one-letter words stays within the parameter limit', async () => {
  const alphabet = 'abcdefghijklmnopqrstuvwxyz';
  await seedList(platform.database, 'Log', [...CONTENTS, { title: alphabet }]);
  expect(await getTitles({ query: [...alphabet, ...alphabet].join(' ') })).toEqual([alphabet]);
});

test.each([
  [{ types: ['event', 'damage'] }, ['D', 'E']],
  [{ types: [], query: ' ' }, CONTENTS.map(content => content.title)],
  [{ types: ['harvest'], query: 'jelen' }, ['A', 'B']],
  [{ speciesId: 'red-deer', sex: 'female', ageClass: 'adult' }, ['B']],
  [{ types: ['harvest'], sex: null, ageClass: null }, ['C']],
  [{ eventKind: 'roadkill' }, ['D']],
  [{ occurredFrom: CONTENTS[3].occurredAt, occurredBefore: CONTENTS[1].occurredAt }, ['B', 'C']],
])('the filter %j matches %j', async (filter, expectedTitles) => {
  await seedList(platform.database, 'Log', CONTENTS);
  expect(await getTitles(filter)).toEqual(expectedTitles);
});

test('bounds include their edges, and excluded lists are left out', async () => {
  const [lat, lon] = [46 + 1 / 3, 14 + 1 / 7];
  await seedList(platform.database, 'Log', [{ title: 'A', lat, lon }, { lat }, { lon }]);
  const { list } = await seedList(platform.database, 'Excluded', [{ lat, lon }]);
  const bounds = { south: lat, north: lat, west: lon, east: lon };
  expect(await getTitles({ bounds, excludedListIds: [list.id] })).toEqual(['A']);
});

test('getEntries returns the entries of one list with all fields, newest first', async () => {
  const { list, entries } = await seedList(platform.database, 'Log', [...CONTENTS].reverse());
  await seedList(platform.database, 'Other', CONTENTS);
  expect(await getEntries(platform.database, { listId: list.id })).toEqual(entries.reverse());
});

test.each([
  [ENTRY_PAGE_SIZE, 1],
  [ENTRY_PAGE_SIZE + 1, 2],
  [3 * ENTRY_PAGE_SIZE, 3],
])('%i entries with repeated times fill %i pages exactly once', async (entryCount, pageCount) => {
  const contents = Array.from({ length: entryCount }, (_item, index) => CONTENTS[index % 2]);
  const { list, entries } = await seedList(platform.database, 'Log', contents);
  const pages = [];
  let cursor = null;
  do {
    const page = await getEntryPage(platform, { listId: list.id }, cursor);
    pages.push(page.entries);
    cursor = page.nextCursor;
  } while (cursor);

  const getSortKey = entry => entry.occurredAt + entry.id;
  expect(pages).toHaveLength(pageCount);
  expect(pages.flat().map(getSortKey)).toEqual(entries.map(getSortKey).sort().reverse());
});
