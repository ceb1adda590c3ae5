import { readFile } from 'node:fs/promises';
import { openPreview } from './support/openPreview';

const ENTRIES = ['Preža 1', 'Preža 2', 'Preža 3'].map((title, index) => ({
  type: 'facility',
  title,
  description: 'Čez žago',
  speciesId: null,
  lat: 45.92483,
  lon: 14.9012,
  occurredAt: `2026-10-25T0${2 - index}:30:00.000Z`,
}));

async function importFile({ page, pressButton }, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Import'),
  ]);
  await fileChooser.setFiles({ name: 'attachment', mimeType: 'application/octet-stream', buffer });
}

async function downloadExport({ page, pressButton }, formatName) {
  await pressButton('Export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(formatName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function openWithJsonImport(entries) {
  const preview = await openPreview({ device: { now: '2027-01-15T10:00' } });
  await preview.openDrawerItem('Lists');
  await importFile(
    preview,
    Buffer.from(JSON.stringify({ version: 1, list: { name: 'Hides' }, entries })),
  );
  return preview;
}

test('acceptance check 5: a downloaded workbook imports with identical fields', async () => {
  const preview = await openWithJsonImport(ENTRIES);
  await preview.pressButton('Open list');
  const workbook = await downloadExport(preview, /^Excel/);
  expect(workbook.name).toBe('Hides (imported).xlsx');
  await importFile(preview, workbook.buffer);
  await preview.waitForText('3 entries imported');
  await preview.pressButton('Open list');
  const { buffer } = await downloadExport(preview, /^JSON/);
  expect(JSON.parse(buffer.toString())).toMatchObject({
    list: { name: 'Hides (imported) (imported)' },
    entries: ENTRIES,
  });
});

test('acceptance check 6: a JSON entry without lat is skipped and the others are imported', async () => {
  const preview = await openWithJsonImport([
    ENTRIES[0],
    { ...ENTRIES[1], lat: undefined },
    ENTRIES[2],
  ]);
  await preview.waitForText('1 rows skipped');
  await preview.pressButton('Open list');
  await preview.waitForText('Preža 3');
  expect(await preview.page.getByText(/^Preža \d$/).allTextContents()).toEqual([
    'Preža 1',
    'Preža 3',
  ]);
});
