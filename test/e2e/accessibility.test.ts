import { sl } from '../../src/i18n/sl';
import { findSeriousViolations } from './support/findSeriousViolations';
import { openPreview } from './support/openPreview';

test('axe has no serious finding on any tab or drawer screen, in Slovenian with large text', async () => {
  const { page, loadSampleLists, openTab, openDrawerItem, pressButton } = await openPreview({
    viewport: { width: 360, height: 640 },
    textScale: 1.3,
    device: { languageCode: 'sl', permissions: { location: 'granted' } },
  });
  await loadSampleLists();

  async function expectNoViolations(name) {
    await page.getByRole('heading', { name, exact: true }).waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    expect([name, await findSeriousViolations(page)]).toEqual([name, []]);
  }

  for (const routeName of ['Seasons', 'Game', 'Map', 'Weather', 'Regulations']) {
    await openTab(sl.navigation[routeName]);
    await expectNoViolations(sl.navigation[routeName]);
  }
  for (const routeName of ['Lists', 'Group', 'Settings', 'About']) {
    await openDrawerItem(sl.navigation[routeName]);
    await expectNoViolations(sl.navigation[routeName]);
    await pressButton(sl.common.back);
  }
});
