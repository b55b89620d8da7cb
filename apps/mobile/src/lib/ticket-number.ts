import { cleanTyped } from '@vqc/rules';

/** A ticket's number or place as people type it (`42`, `#042`, `1,200`), or null if it is none. */
export function parseTicketNumber(typed: string): number | null {
  // Cleaning drops dashes, which would turn 10-20 into 1020.
  if (/[\p{Pd}−]/u.test(typed)) return null;
  const digits = /^#?0*([1-9]\d{0,8})$/.exec(cleanTyped(typed).replaceAll(',', ''))?.[1];
  return digits ? Number(digits) : null;
}
