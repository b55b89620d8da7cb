import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical axe-core finding in the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Evaluated rather than added as a script tag, which the content security policy would block.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings).toEqual([]);
}
