import { expect, type Page } from '@playwright/test';
import { button } from './queue-locators';

export const [GREEN, AMBER, RED] = ['rgb(61, 220, 132)', 'rgb(255, 190, 46)', 'rgb(255, 82, 51)'];

export async function expectResult(page: Page, title: string | RegExp, colour?: string) {
  const verdict = page.getByTestId('verdict');
  await expect(verdict.getByRole('heading')).toHaveText(title);
  if (colour) await expect(verdict).toHaveCSS('background-color', colour);
  return verdict;
}

export async function fillTicket(page: Page, number: string, lastFour: string) {
  await page.getByLabel('Ticket number').fill(number);
  await page.getByLabel('Last four').fill(lastFour);
  return button(page, 'Check ticket');
}

export async function enterByHand(page: Page, number: string, lastFour: string) {
  await (await fillTicket(page, number, lastFour)).click();
}
