import { openPreview } from './support/openPreview';

test('acceptance check 1: a fresh install offers "Create your first list", and the list persists', async () => {
  const { page, getButton, pressButton, openDrawerItem } = await openPreview();
  await openDrawerItem('Lists');
  await pressButton('Create your first list');
  await page.getByLabel('List name').fill('Hides');
  await pressButton('Create');
  await getButton('Hides 0 entries').waitFor();

  await page.reload();
  await openDrawerItem('Lists');
  expect(await getButton(/^Hides/).innerText()).toContain('0 entries');
});

test('a long list scrolls to its oldest entry while rendering only the nearby rows', async () => {
  const { page, getButton, pressButton, openDrawerItem, loadSampleLists } = await openPreview();
  await loadSampleLists(200);
  const [{ lat, lon }] = await page.evaluate(() =>
    window.previewControls.platform.database.executeQuery(
      'SELECT lat, lon FROM entries ORDER BY occurredAt LIMIT 1',
    ),
  );
  await openDrawerItem('Lists');
  await pressButton(/200 entries$/);
  const rows = getButton(/\d\.\d{6}$/);
  await rows.first().hover();
  const oldestRow = rows.filter({ hasText: `${lat.toFixed(6)}, ${lon.toFixed(6)}` });
  while (!(await oldestRow.isVisible())) {
    await page.mouse.wheel(0, 1500);
  }
  expect(await rows.count()).toBeLessThan(40);
});

test('a deleted entry returns to the search result after Undo', async () => {
  const { page, getButton, pressButton, openDrawerItem, loadSampleLists, waitForText } =
    await openPreview();
  await loadSampleLists(1);
  await openDrawerItem('Lists');
  await pressButton(/5 entries$/);
  await page.getByRole('searchbox', { name: 'Search entries' }).pressSequentially('preza 2');
  await getButton(/^Preža 1/).waitFor({ state: 'hidden' });
  await pressButton(/^Preža 2/);
  await pressButton('Delete');
  await waitForText('No entries match');
  await pressButton('Undo');
  expect(await getButton(/^Preža 2/).innerText()).toContain('Facility · Hide');
});
