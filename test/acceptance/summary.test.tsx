import { screen, waitFor } from '@testing-library/react-native';
import { read, utils } from 'xlsx';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { parseFile } from '../support/exchange';
import { seedList } from '../support/factories';
import { openDrawerItem, pressButton, pressControl, renderApp } from '../support/renderApp';

const occurredAt = '2026-08-07T04:30:00.000Z';
const ROE_DEER = { type: 'harvest', speciesId: 'roe-deer', occurredAt };
const BUCK = { ...ROE_DEER, sex: 'male', ageClass: 'adult' };

async function openSummary() {
  const platform = await createFakePlatform();
  await seedList(platform.database, 'Home', [
    { ...BUCK, title: 'Entry 1', weightKg: 18.5 },
    { ...ROE_DEER, title: 'Entry 2', occurredAt: '2026-10-10T16:00:00.000Z' },
    { ...BUCK, title: 'Entry 3', occurredAt: '2025-08-07T04:30:00.000Z' },
    { type: 'event', eventKind: 'roadkill', title: 'Entry 4', occurredAt },
  ]);
  await seedList(platform.database, 'Guest', [{ ...BUCK, title: 'Entry 5' }]);
  await renderApp(platform);
  await openDrawerItem('Lists');
  await pressButton(/^Year summary/);
  return platform;
}

async function findEntryTitles() {
  return (await screen.findAllByText(/^Entry \d$/)).map(({ props }) => props.children).sort();
}

test('opens on the latest recorded year and says when weights are incomplete', async () => {
  await openSummary();

  expect(await screen.findByRole('radio', { name: '2026' })).toBeChecked();
  expect(screen.getByText('18.5 kg · 1 of 2 weighed')).toBeVisible();
  expect(screen.getByLabelText('Harvest by month: August 2, October 1')).toBeVisible();
  await pressControl('radio', '2027');
  expect(await screen.findByText('Nothing to sum up for 2027')).toBeVisible();
  expect(screen.queryByText('Export for the club')).toBeNull();
});

test.each([
  [/^Roe deer/, ['Entry 1', 'Entry 2', 'Entry 5']],
  [/^Buck/, ['Entry 1', 'Entry 5']],
  [/^Sex and age not recorded/, ['Entry 2']],
  [/^Losses: roadkill/, ['Entry 4']],
])('the row %p opens exactly its entries', async (rowName, expectedTitles) => {
  await openSummary();
  await pressButton(rowName);

  expect(await findEntryTitles()).toEqual(expectedTitles);
});

test("one list's summary follows the deletion of its entry", async () => {
  await openSummary();
  await pressButton('All lists');
  await pressControl('radio', 'Guest');
  await screen.findByLabelText('Harvest by month: August 1');
  await pressButton(/^Total harvest/);
  expect(await findEntryTitles()).toEqual(['Entry 5']);
  await pressButton(/^Entry 5/);
  await pressButton('Delete');
  await pressButton('Back to the summary');

  expect(await screen.findByText('Nothing to sum up for 2026')).toBeVisible();
});

test("the club's workbook has the year's entries and totals, and imports again", async () => {
  const platform = await openSummary();
  await pressButton('Export for the club');
  await waitFor(() => expect(platform.shareSheet.share).toHaveBeenCalledTimes(1));
  const [{ path }] = platform.shareSheet.share.mock.calls[0][0].files;
  const bytes = await platform.fileSystem.readBytes(path);
  const workbook = read(bytes);
  const { entries, skippedRows } = await parseFile(bytes);

  expect(workbook.SheetNames).toEqual(['Hunting log 2026', 'Totals']);
  expect(utils.sheet_to_csv(workbook.Sheets.Totals, { strip: true }).split('\n')).toEqual(
    expect.arrayContaining([
      'Roe deer,Buck,Male,Adult,2,18.5,1',
      'Roe deer,Sex and age not recorded,,,1,,0',
      'Total,,,,3,18.5,1',
      'August,2',
      'Losses: roadkill,1',
    ]),
  );
  expect(entries.map(({ title }) => title).sort()).toEqual(
    [1, 2, 4, 5].map(number => `Entry ${number}`),
  );
  expect(skippedRows).toEqual([]);
});
