import { createHash } from 'node:crypto';
import { openPreview } from './support/openPreview';

async function readUserData({ page }) {
  const [lists, entries, media] = await page.evaluate(() =>
    Promise.all(
      ['lists', 'entries', 'media'].map(table =>
        window.previewControls.platform.database.executeQuery(`SELECT * FROM ${table} ORDER BY id`),
      ),
    ),
  );
  const files = await page.evaluate(() => {
    const { fileSystem } = window.previewControls.platform;
    return fileSystem.listDirectory(`${fileSystem.documentsDirectory}/media`);
  });
  const fileHashes = {};
  for (const { name, path } of files) {
    const bytes = await page.evaluate(
      filePath => window.previewControls.platform.fileSystem.readBytes(filePath).then(Array.from),
      path,
    );
    fileHashes[name] = createHash('sha256').update(Buffer.from(bytes)).digest('hex');
  }
  return { lists, entries, media, fileHashes };
}

async function restoreFile({ page, pressButton, waitForText }, path) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Restore from a backup'),
  ]);
  await fileChooser.setFiles(path);
  await waitForText('Backup restored');
  const resultText = await page.getByRole('dialog').innerText();
  await pressButton('Close');
  return resultText;
}

test('a harvest with a photo is in the summary, and its backup restores on a new phone', async () => {
  const oldPhone = await openPreview();
  await oldPhone.loadSampleLists(0);
  await oldPhone.pressButton(/^Wild boar/);
  await oldPhone.pressButton('Add observation');
  await oldPhone.waitForText(/GPS\s±6\sm/);
  await oldPhone.page.getByRole('radio', { name: 'Harvest' }).click();
  await oldPhone.page.getByLabel('Weight (kg)').fill('62,5');
  await oldPhone.pressButton('Photo');
  await oldPhone.pressButton('Take photo');
  await oldPhone.getButton('Open photo 1').waitFor();
  await oldPhone.pressButton('Save');
  await oldPhone.pressButton('Back');

  await oldPhone.openDrawerItem('Lists');
  await oldPhone.pressButton(/^Year summary/);
  await oldPhone.getButton('Wild boar 62.5 kg 1').waitFor();
  await oldPhone.page.reload();

  await oldPhone.openDrawerItem('Settings');
  await oldPhone.pressButton('Back up now');
  const [download] = await Promise.all([
    oldPhone.page.waitForEvent('download'),
    oldPhone.pressButton('Share'),
  ]);
  await oldPhone.waitForText('Last backup');
  const expectedData = await readUserData(oldPhone);
  expect(Object.keys(expectedData.fileHashes)).toHaveLength(1);

  const newPhone = await openPreview();
  await newPhone.openDrawerItem('Settings');
  expect(await restoreFile(newPhone, await download.path())).toMatch(/Entries added\s6/);
  expect(await readUserData(newPhone)).toEqual(expectedData);
  expect(await restoreFile(newPhone, await download.path())).toMatch(/Entries added\s0/);
  expect(await readUserData(newPhone)).toEqual(expectedData);
});
