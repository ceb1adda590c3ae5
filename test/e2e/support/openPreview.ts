import { chromium, type Browser, type Page } from 'playwright-core';
import { findChromium } from '../../../scripts/findChromium';
import type { DeviceChanges } from '../../fakes/fakeDevice';

interface PreviewOptions {
  url?: string;
  viewport?: { width: number; height: number };
  device?: DeviceChanges;
  textScale?: number;
  /** Shows onboarding, as on a first launch. */
  isFirstLaunch?: boolean;
}

const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  // Only loopback resolves, so a request to an outside host fails without leaving the machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

let browserLaunch: Promise<Browser> | undefined;
const consoleErrors: string[] = [];

function createPageActions(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  return {
    page,
    getButton,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    openTab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    async openDrawerItem(name: string) {
      await getButton(/^Men[ui]$/).click();
      await getButton(name).click();
    },
    /** Resolves to the full text of the first visible element that contains `text`. */
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().textContent(),
    updateDevice: (changes: DeviceChanges) =>
      page.evaluate(value => window.previewControls.platform.device.updateState(value), changes),
    async loadSampleLists(entryCount = 60) {
      await page.evaluate(count => window.previewControls.insertSampleLists(count), entryCount);
      await page.reload();
      await page.waitForFunction('window.previewControls');
    },
  };
}

/** Opens the preview in a new browser context, which is a separate phone with empty storage. */
export async function openPreview({
  url = process.env.PREVIEW_URL!,
  viewport = { width: 390, height: 844 },
  device = {},
  textScale = 1,
  isFirstLaunch = false,
}: PreviewOptions = {}) {
  browserLaunch ??= chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
  const storedValues = {
    'preview.device': device,
    'preview.textScale': textScale,
    ...(!isFirstLaunch && { settings: { onboardingStep: 'complete' } }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const context = await (
    await browserLaunch
  ).newContext({
    viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Ljubljana',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
  });
  context.setDefaultTimeout(45_000);
  const page = await context.newPage();
  page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  await page.goto(url);
  await page.waitForFunction('window.previewControls ?? window.frames[0]?.previewControls');
  return createPageActions(page);
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** Resolves to the console errors reported since the last call. */
export async function closePreviews(): Promise<string[]> {
  await Promise.all((await browserLaunch)?.contexts().map(context => context.close()) ?? []);
  return consoleErrors.splice(0);
}

export async function closeBrowser(): Promise<void> {
  await (await browserLaunch)?.close();
  browserLaunch = undefined;
}
