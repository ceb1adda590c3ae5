import { measureCoordinateSpread } from '../support/measureCoordinateSpread';
import { loadPreviewGrounds } from './support/loadPreviewGrounds';
import { openPreview } from './support/openPreview';

const PRESS_POSITION = { x: 150, y: 330 };

async function openMap(device = {}) {
  const preview = await openPreview({ device });
  await preview.openTab('Map');
  await preview.getButton('New entry').waitFor();
  return {
    ...preview,
    map: preview.page.getByRole('region', { name: 'Map of hunting grounds' }),
    titleField: preview.page.getByRole('textbox', { name: 'Title' }),
  };
}

test('acceptance check 3: an entry from a long press is on the map and in Lists after a reload', async () => {
  const { page, titleField, getButton, pressButton, openTab, openDrawerItem, waitForText } =
    await openMap();
  await page.mouse.move(PRESS_POSITION.x, PRESS_POSITION.y);
  await page.mouse.down();
  await titleField.waitFor();
  await page.mouse.up();
  await titleField.fill('Hide 3');
  await pressButton('Save');
  await getButton('Hide 3').waitFor();
  const { x, y, width, height } = await getButton('Hide 3').boundingBox();
  expect(
    Math.hypot(x + width / 2 - PRESS_POSITION.x, y + height / 2 - PRESS_POSITION.y),
  ).toBeLessThan(3);

  await page.reload();
  await openTab('Map');
  await pressButton('Hide 3');
  await getButton(/^Copy WGS84/).waitFor();
  expect(measureCoordinateSpread(await getButton(/^Copy /).allInnerTexts())).toBeLessThan(1);

  await openDrawerItem('Lists');
  await pressButton(/^My entries/);
  expect(await waitForText('Hide 3')).toBe('Hide 3');
});

test('a held touch and a right click each open one editor', async () => {
  const { page, map, titleField, getButton, pressButton } = await openMap();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [PRESS_POSITION],
  });
  await titleField.waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await titleField.fill('Hide 1');
  await pressButton('Save');

  await map.click({ button: 'right', position: { x: 250, y: 330 } });
  await titleField.fill('Hide 2');
  await pressButton('Save');
  await getButton('Hide 2').waitFor();
  expect(await getButton(/^Hide \d$/).count()).toBe(2);
});

test('acceptance check 12: with location denied, "Locate me" offers the settings', async () => {
  const { pressButton, waitForText } = await openMap({ permissions: { location: 'blocked' } });
  await pressButton('Locate me');
  await pressButton('Open settings');
  expect(await waitForText('system settings')).toBe('A phone opens its system settings here.');
});

test('"Locate me" names the ground, and a tap on the position opens it', async () => {
  const [ground] = (await loadPreviewGrounds(process.env.PREVIEW_URL)).grounds;
  const { map, pressButton, waitForText } = await openMap({
    position: { ...ground.labelPoint, accuracyMeters: 6 },
  });
  await pressButton('Locate me');
  await waitForText(`${ground.name} · ${ground.groundCode}`);
  await map.click();
  expect(await waitForText(/^Hunting ground \d/)).toBe(`Hunting ground ${ground.groundCode}`);
});

test('the snackbar leaves "+" and the zoom buttons uncovered', async () => {
  const { page, getButton, pressButton } = await openMap();
  await pressButton('New entry');
  await page.getByRole('textbox', { name: 'Title' }).fill('Hide 3');
  await pressButton('Save');
  await pressButton('Hide 3');
  await pressButton('Delete');
  await getButton('Delete').waitFor({ state: 'detached' });
  const newEntryButton = await getButton('New entry').boundingBox();
  const zoomButton = await getButton('Zoom in').boundingBox();
  const snackbar = await page.getByRole('status').filter({ hasText: 'Undo' }).first().boundingBox();
  expect(snackbar.y + snackbar.height).toBeLessThan(newEntryButton.y);
  expect(snackbar.x).toBeGreaterThan(zoomButton.x + zoomButton.width);
});
