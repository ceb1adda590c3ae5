import { findSeriousViolations } from './support/findSeriousViolations';
import { openPreview } from './support/openPreview';

test('the relayed forecast and radar are displayed, and remain offline', async () => {
  const { page, getButton, openTab, pressButton, updateDevice, waitForText } = await openPreview({
    viewport: { width: 360, height: 640 },
  });
  await openTab('Weather');
  await pressButton('Use my position');
  await waitForText(/\d\shPa/);
  await waitForText('Sample data');
  await getButton('Play').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await updateDevice({ isOnline: false });
  await waitForText('Offline – showing the forecast saved');
  const radar = page.getByRole('img', { name: /^Precipitation over Slovenia/ });
  const frameWidth = await radar
    .locator('img')
    .last()
    .evaluate(image => image.decode().then(() => image.naturalWidth));
  expect(frameWidth).toBeGreaterThan(0);
  await pressButton('Play');
  await page.waitForFunction(
    ([element, label]) => element.ariaLabel !== label,
    [await radar.elementHandle(), await radar.getAttribute('aria-label')],
  );
  // Playback stops once the player is scrolled out of view.
  await getButton('Refresh weather').scrollIntoViewIfNeeded();
  await getButton('Play').waitFor();
});
