import { openPreview } from './support/openPreview';

test('acceptance check 2: after onboarding, a wrapping season is open on 15 January', async () => {
  const { page, getButton, pressButton } = await openPreview({
    isFirstLaunch: true,
    device: { now: '2027-01-15T10:00' },
  });
  await pressButton('I understand and accept');
  await pressButton('Skip');
  await page.getByRole('switch', { name: 'Open now only' }).click();
  await getButton(/^Roe deer/).waitFor({ state: 'detached' });
  expect(await getButton(/^Stone marten/).innerText()).toMatch(/Open\s+1 Nov – 28 Feb/);
});

test('a wide window shows the panel, which sets the date and language of the phone', async () => {
  const { page } = await openPreview({ viewport: { width: 1280, height: 900 } });
  await page.getByLabel('Date and time').fill('2027-05-01T09:00');
  await page.getByLabel('Language').selectOption('Slovenščina');
  const roeDeerCard = page.frameLocator('iframe').getByRole('button', { name: /^Srna / });
  expect(await roeDeerCard.innerText()).toContain('Odprto · 2 od 3');
});
