import { createFakeGroundDataSource } from '../fakes/fakeGroundDataSource';
import { openPreview } from './support/openPreview';

test('a saved ground shows its tiles and boundaries after a reload without a connection', async () => {
  const { page, openTab, pressButton, updateDevice, waitForText } = await openPreview();
  // A typical real or sample ground has about 2,000 tiles; this data has one with about 150.
  const groundData = await createFakeGroundDataSource().loadGroundData();
  await page.route('**/grounds.json', route => route.fulfill({ json: groundData }));
  await openTab('Map');
  await pressButton('Search the map');
  await page.getByPlaceholder('Ground, code or entry').fill('9003');
  await pressButton(/^LPN Jelenov Log/);
  await pressButton('Save for offline');
  await pressButton('Download');
  await waitForText(/^Saved .*\sMB$/);

  await updateDevice({ isOnline: false });
  await page.reload();
  // A corner of the ground, at a zoom level that has not been viewed.
  const camera = JSON.stringify({ center: { lat: 45.921, lon: 14.936 }, zoom: 17 });
  await page.evaluate(json => localStorage.setItem('mapCamera', json), camera);
  await openTab('Map');
  await waitForText('Offline – layers may be missing');
  const savedLayer = page.locator('.stored-tiles').last();
  await savedLayer.locator('.leaflet-tile-loaded').first().waitFor();
  await savedLayer.locator('img:not(.leaflet-tile-loaded)').first().waitFor({ state: 'detached' });
  expect(await savedLayer.locator('.leaflet-tile-loaded').count()).toBeGreaterThanOrEqual(6);
  expect(await page.locator('.wms-tiles').count()).toBe(0);
  await page.locator('.leaflet-overlay-pane path').filter({ visible: true }).first().waitFor();
});
