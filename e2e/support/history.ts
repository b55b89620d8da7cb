import { readFile } from 'node:fs/promises';
import { expect, pressByKeyboard, screenOf } from '.';

export const desktop = { viewport: { width: 1200, height: 900 }, hasTouch: false };
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const rowsOf = (page, name) =>
  page.getByRole('table', { name, exact: true }).locator('[role=row]:has([role=cell])');
export const stat = (page, name) => page.getByRole('group', { name });

export async function openSessions(device, user, venue, options = {}) {
  const { page, context } = await device({ user, path: screenOf(venue, 'analytics'), ...options });
  await pressByKeyboard(page.getByRole('tab', { name: 'Sessions' }));
  return { page, context };
}

export async function exportedLines(page, label = 'Export CSV') {
  const downloading = page.waitForEvent('download');
  await pressByKeyboard(button(page, label));
  return (await readFile(await (await downloading).path(), 'utf8')).split('\r\n').slice(0, -1);
}

export async function tapPlot(page, share) {
  const plot = page.getByTestId('plot').first();
  const { width, height } = await plot.boundingBox();
  await plot.click({ position: { x: width * share, y: height / 2 } });
}

export async function expectLabelsApart(page) {
  const boxes = await page
    .getByTestId('axis-label')
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
  expect(boxes.length).toBeGreaterThan(0);
  for (const [index, { left, right }] of boxes.entries()) {
    expect(left).toBeGreaterThanOrEqual(boxes[index - 1]?.right ?? 0);
    expect(right).toBeLessThanOrEqual(page.viewportSize().width);
  }
}
