import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const place = (page: Page, position: number) => page.getByTestId(`place-${position}`);
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
