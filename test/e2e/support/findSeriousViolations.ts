import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs axe on the current screen. Resolves to one line for each serious or critical finding. */
export async function findSeriousViolations(page: Page) {
  await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
