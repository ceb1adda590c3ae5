import { closeBrowser, closePreviews } from './openPreview';

afterEach(async () => {
  const consoleErrors = await closePreviews();
  if (consoleErrors.length > 0) {
    throw new Error(`The page reported errors:\n${consoleErrors.join('\n')}`);
  }
});

afterAll(closeBrowser);
