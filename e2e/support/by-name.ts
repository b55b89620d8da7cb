import type { Locator, Page } from '@playwright/test';

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function heading(within: Page | Locator, name: string): Locator {
  return within.getByRole('heading', { name, exact: true });
}
