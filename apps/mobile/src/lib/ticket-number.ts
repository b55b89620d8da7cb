import { readWholeNumber } from '@vqc/rules';

const LARGEST = 999_999_999;

/** A ticket's number or place as people type it (`42`, `#042`, `1,200`), or null if it is none. */
export function parseTicketNumber(typed: string): number | null {
  const number = readWholeNumber(typed.replace(/^\s*[#＃]/, ''));
  return number && number <= LARGEST ? number : null;
}
