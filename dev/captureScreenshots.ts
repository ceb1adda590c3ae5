import path from 'node:path';
import { runCommand } from '../scripts/runCommand';
import { launchDevServers } from '../test/e2e/support/launchDevServers';
import { closeBrowser, openPreview, type Preview } from '../test/e2e/support/openPreview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
const ANIMATION_DURATION_MS = 1_500;

async function captureScreens({
  page,
  loadSampleLists,
  openTab,
  pressButton,
  waitForText,
}: Preview): Promise<void> {
  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  }

  await loadSampleLists(10);
  await waitForText('Red deer');
  await saveScreenshot('seasons');

  await openTab('Weather');
  await waitForText('Sample data');
  await saveScreenshot('weather');

  await openTab('Map');
  await pressButton('Locate me');
  await waitForText(/GPS\s±/);
  await pressButton('Preža 1');
  await saveScreenshot('map');

  await pressButton('New entry');
  await page.getByRole('radio', { name: 'Harvest' }).click();
  await pressButton(/^Species:/);
  await pressButton(/^Red deer/);
  await page.getByRole('radio', { name: 'Female calf' }).click();
  await saveScreenshot('editor');
}

runCommand(async () => {
  const { previewUrl, stopServers } = await launchDevServers(['--production']);
  try {
    await captureScreens(
      await openPreview({ url: previewUrl, device: { permissions: { location: 'granted' } } }),
    );
  } finally {
    await closeBrowser();
    await stopServers();
  }
});
