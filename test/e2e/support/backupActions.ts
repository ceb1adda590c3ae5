import { createHash } from 'node:crypto';

export async function readUserData({ page }) {
  const [lists, entries, media] = await page.evaluate(() =>
    Promise.all(
      ['lists', 'entries', 'media'].map(table =>
        window.previewControls.platform.database.executeQuery(`SELECT * FROM ${table} ORDER BY id`),
      ),
    ),
  );
  const files = await page.evaluate(() => {
    const { fileSystem } = window.previewControls.platform;
    return fileSystem.listDirectory(`${fileSystem.documentsDirectory}/media`);
  });
  const fileHashes = {};
  for (const { name, path } of files) {
    const bytes = await page.evaluate(
      filePath => window.previewControls.platform.fileSystem.readBytes(filePath).then(Array.from),
      path,
    );
    fileHashes[name] = createHash('sha256').update(Buffer.from(bytes)).digest('hex');
  }
  return { lists, entries, media, fileHashes };
}

export async function restoreFile({ page, pressButton, waitForText }, path) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Restore from a backup'),
  ]);
  await fileChooser.setFiles(path);
  await waitForText('Backup restored');
  const resultText = await page.getByRole('dialog').innerText();
  await pressButton('Close');
  return resultText;
}

/** Makes a backup from Settings and resolves to the path of the downloaded archive. */
export async function downloadBackup({ page, pressButton, waitForText }) {
  await pressButton('Back up now');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share')]);
  await waitForText('Last backup');
  return download.path();
}
