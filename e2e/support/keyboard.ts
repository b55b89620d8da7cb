import { expect, type Locator, type Page } from '@playwright/test';

const MOST_TABS = 60;

function hasFocus(target: Locator): Promise<boolean> {
  return target.evaluate((element) => element.contains(document.activeElement));
}

/** Presses Tab until the focus is on the target, which must then show it. */
export async function tabTo(target: Locator): Promise<void> {
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(target)); tabs += 1) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

/** Reaches a control by Tab alone, and presses it. */
export async function pressByKeyboard(target: Locator, key = 'Enter'): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function expectFocusHeld(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog');
  await expect.poll(() => hasFocus(dialog)).toBe(true);
  const stops = await dialog.locator('button, input, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let tabs = 0; tabs <= stops; tabs += 1) {
      await page.keyboard.press(key);
      expect(await hasFocus(dialog)).toBe(true);
    }
  }
}

/** The focus enters the sheet that this opens, goes round inside it, and returns on Escape. */
export async function expectSheetByKeyboard(opener: Locator, title: string): Promise<void> {
  const page = opener.page();
  const sheet = page.getByRole('dialog', { name: title, exact: true });
  await pressByKeyboard(opener);
  await expect(sheet).toBeVisible();
  await expectFocusHeld(page);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
}

/** Reaches a field by Tab alone, types, and presses Enter. */
export async function typeByKeyboard(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.type(`${text}\n`);
}
