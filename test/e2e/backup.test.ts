import { downloadBackup, readUserData, restoreFile } from './support/backupActions';
import { openPreview } from './support/openPreview';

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
  const archivePath = await downloadBackup(oldPhone);
  const expectedData = await readUserData(oldPhone);
  expect(Object.keys(expectedData.fileHashes)).toHaveLength(1);

  const newPhone = await openPreview();
  await newPhone.openDrawerItem('Settings');
  expect(await restoreFile(newPhone, archivePath)).toMatch(/Entries added\s6/);
  expect(await readUserData(newPhone)).toEqual(expectedData);
  expect(await restoreFile(newPhone, archivePath)).toMatch(/Entries added\s0/);
  expect(await readUserData(newPhone)).toEqual(expectedData);
});
