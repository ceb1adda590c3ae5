import { readFile } from 'node:fs/promises';
import piexif from 'piexifjs';
import { findSeriousViolations } from './support/findSeriousViolations';
import { openPreview } from './support/openPreview';

async function openEditor() {
  const preview = await openPreview();
  await preview.pressButton(/^Roe deer/);
  await preview.pressButton('Add observation');
  await preview.waitForText(/GPS\s±6\sm/);
  return preview;
}

function getStoredRows(page, table) {
  return page.evaluate(
    name => window.previewControls.platform.database.executeQuery(`SELECT * FROM ${name}`),
    table,
  );
}

test('acceptance check 4: a GK easting of 12 gets an inline error and nothing is saved', async () => {
  const { page, pressButton } = await openEditor();
  await pressButton('Change');
  await page.getByRole('radio', { name: 'D48/GK' }).click();
  await page.getByLabel('Easting (Y)').fill('12');
  await page.getByRole('radio', { name: 'Harvest' }).click();
  await pressButton('Save');

  const alert = await page.getByRole('alert').elementHandle();
  // Save scrolls the error back into view.
  await page.waitForFunction(
    element => element.getBoundingClientRect().bottom < innerHeight / 2,
    alert,
  );
  expect(await alert.innerText()).toMatch(/^Check the easting \(Y\)/);
  expect(await getStoredRows(page, 'entries')).toEqual([]);
});

test('acceptance check 7: captures survive a reload, are shared, and are saved with time and position', async () => {
  const { page, getButton, pressButton, waitForText } = await openEditor();
  await pressButton('Photo');
  await pressButton('Take photo');
  await pressButton('Video');
  await pressButton('Start recording');
  await waitForText(/^0:(?!0[01])\d\d \/ 1:00/);
  await pressButton('Stop recording');
  await getButton('Play video 2').waitFor();

  await page.reload();
  await pressButton('Continue');
  await pressButton('Play video 2');
  await page.waitForFunction('document.querySelector("video[controls]")?.videoWidth > 0');
  await pressButton('Previous');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share')]);
  const { GPS: gpsTags } = piexif.load(await readFile(await download.path(), 'latin1'));
  expect(piexif.GPSHelper.dmsRationalToDeg(gpsTags[piexif.GPSIFD.GPSLongitude], 'E')).toBeCloseTo(
    14.9012,
    5,
  );
  expect(await waitForText('Share sheet: Roe deer')).toContain('45.924830, 14.901200');

  await pressButton('Back');
  await pressButton('Save');
  await waitForText('Saved to “My entries”');
  const expectedFields = { lat: 45.92483, lon: 14.9012, takenAt: expect.stringMatching(/Z$/) };
  expect(await getStoredRows(page, 'media')).toMatchObject([
    { ...expectedFields, kind: 'photo' },
    { ...expectedFields, kind: 'video' },
  ]);
});

test('a pinch zooms a photo', async () => {
  const { page, pressButton, getButton } = await openEditor();
  await pressButton('Photo');
  await pressButton('Take photo');
  await pressButton('Open photo 1');
  await getButton('Share').waitFor();
  const photo = page.getByLabel('Photo', { exact: true }).filter({ visible: true });
  await photo.waitFor();

  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 160; radius += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((direction, id) => ({ id, x: 195 + direction * radius, y: 400 })),
    });
  }
  await page.waitForFunction(
    element => element.getBoundingClientRect().width > 600,
    await photo.elementHandle(),
  );
  expect((await photo.boundingBox()).x).toBeLessThan(0);
});

test('axe has no serious finding in the editor with an error shown', async () => {
  const { page, pressButton } = await openEditor();
  await page.getByRole('radio', { name: 'Harvest' }).click();
  await page.getByLabel('Weight (kg)').fill('1.500');
  await pressButton('Change');
  await pressButton('Save');
  await page.getByRole('alert').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the second tap of a double tap does not reach the button of the next screen', async () => {
  const { page, getButton, pressButton, waitForText } = await openPreview();
  await pressButton(/^Roe deer/);
  const { x, y } = await getButton('Add observation').boundingBox();
  const session = await page.context().newCDPSession(page);
  async function sendTap(timestamp) {
    const touchPoints = [{ x: x + 20, y: y + 20 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }

  const firstTimestamp = Date.now() / 1000;
  await sendTap(firstTimestamp);
  await waitForText(/GPS\s±6\sm/);
  await sendTap(firstTimestamp + 0.25);
  await page.getByLabel('Title').fill('Old buck');
  await sendTap(firstTimestamp + 1);
  await waitForText('Saved to “My entries”');
  expect(await getStoredRows(page, 'entries')).toMatchObject([{ title: 'Old buck' }]);
});
