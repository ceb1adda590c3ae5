import { readFile } from 'node:fs/promises';
import { mapShapeStyles } from '../../src/theme/mapStyles';
import { parseCalendarEvent } from '../support/parseCalendarEvent';
import { buildWeatherResponse } from '../fakes/fakeWeatherBackend';
import { downloadBackup, readUserData, restoreFile } from './support/backupActions';
import { openPreview } from './support/openPreview';

const FRIDAY = '2027-10-29T18:00:00+02:00';

/** The provider's fixtures follow the real clock, so the forecast for `FRIDAY` is served here. */
function serveNorthWind({ page }) {
  const json = buildWeatherResponse(new Date(FRIDAY), () => ({ windFromDegrees: 0 }));
  return page.route(/\/weather\?lat=/, route => route.fulfill({ json }));
}

async function selectInstant({ page, pressButton }, label, date, time) {
  await pressButton(label);
  await page.locator('input[type=date]').fill(date);
  await pressButton('Done');
  await page.locator('input[type=time]').fill(time);
  await pressButton('Done');
}

/** The hunt starts in summer time and ends after the clocks have gone back. */
async function planHuntAtNewHide(phone) {
  const { page, getButton, openTab, pressButton, waitForText } = phone;
  await openTab('Map');
  await getButton('New entry').waitFor();
  await pressButton('Locate me');
  await waitForText(/GPS\s±6\sm/);
  await pressButton('New entry');
  await page.getByRole('radio', { name: 'Facility' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hide 3');
  await pressButton('Save');
  await pressButton('Hide 3');
  await pressButton('Plan a hunt');
  await pressButton(/^Species:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('boar');
  await pressButton(/^Wild boar/);
  await selectInstant(phone, /^Date and time/, '2027-10-30', '21:00');
  await selectInstant(phone, /^Ends/, '2027-10-31', '04:00');
  await page.getByRole('textbox', { name: 'Group code' }).fill('GABER27');
  await pressButton('Save');
}

async function expectSectorSouthOfMarker({ page }) {
  const panelTitle = await page.getByText('Sat 21:00 · N 3 m/s').elementHandle();
  // Resolves once the map has settled with the whole sector above the panel.
  await page.waitForFunction(
    ([title, fillColor]) => {
      const map = document.querySelector('.leaflet-container').getBoundingClientRect();
      const sector = document.querySelector(`path[fill="${fillColor}"]`)?.getBoundingClientRect();
      return (
        sector?.height > 50 &&
        Math.abs(sector.top - (map.top + map.bottom) / 2) < 5 &&
        sector.bottom < title.getBoundingClientRect().top
      );
    },
    [panelTitle, mapShapeStyles.downwind.fillColor],
  );
}

test('a hunt is planned, shared, recorded, summed up and restored on a new phone', async () => {
  const phone = await openPreview({
    viewport: { width: 360, height: 640 },
    device: { now: FRIDAY },
  });
  const { page, getButton, pressButton, openDrawerItem, waitForText, updateDevice } = phone;
  await serveNorthWind(phone);
  await planHuntAtNewHide(phone);

  await openDrawerItem('Lists');
  await pressButton(/^Hunt: Hide 3 Tomorrow/);
  await waitForText('Seasons on 30 Oct 2027');
  await pressButton('Wind');
  await expectSectorSouthOfMarker(phone);

  await openDrawerItem('Lists');
  await pressButton(/^Hunt: Hide 3 Tomorrow/);
  await pressButton('Show on map');
  await pressButton('Briefing');
  await pressButton('Share');
  await pressButton(/^Invitation/);
  expect(await waitForText('Share sheet: Hunt: Hide 3')).toMatch(
    /Saturday, 30 Oct 2027, 21:00.*maps\?q=45\.924830,14\.901200.*Group code: GABER27/s,
  );
  await pressButton('Share');
  const [calendarFile] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(/^Calendar file/),
  ]);
  expect(parseCalendarEvent(await readFile(await calendarFile.path()))).toMatchObject({
    start: '2027-10-30T19:00:00.000Z',
    end: '2027-10-31T03:00:00.000Z',
  });

  await updateDevice({ isForeground: false });
  await updateDevice({ isForeground: true, now: '2027-10-31T08:00:00+01:00' });
  await pressButton('Record result');
  await page.getByLabel('Weight (kg)').fill('62,5');
  await pressButton('Photo');
  await pressButton('Take photo');
  await getButton('Open photo 1').waitFor();
  await pressButton('Save');
  await pressButton('Back');
  await openDrawerItem('Lists');
  await pressButton(/^Year summary/);
  await pressButton('Wild boar 62.5 kg 1');
  await getButton(/^Wild boar Harvest.*30 Oct 2027, 21:00/).waitFor();

  await page.reload();
  await openDrawerItem('Settings');
  const backupPath = await downloadBackup(phone);
  const expectedData = await readUserData(phone);
  expect(Object.keys(expectedData.fileHashes)).toHaveLength(1);
  const newPhone = await openPreview({ device: { now: '2027-11-01T08:00:00+01:00' } });
  await newPhone.openDrawerItem('Settings');
  for (const expectedResult of [/Entries added\s3/, /Entries added\s0/]) {
    expect(await restoreFile(newPhone, backupPath)).toMatch(expectedResult);
    expect(await readUserData(newPhone)).toEqual(expectedData);
  }
});
