/** Crockford's base 32: no I, L, O or U, so nothing in it looks like anything else in it. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** How long a sign-in code works. */
export const SIGN_IN_CODE_MINUTES = 10;
/** Longer than an invite's, since anyone may try one with no account. */
export const PASS_CODE_LENGTH = 12;

const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits as runs of ten that start at zero. */
function latinDigit(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((point - zero) % 10);
}

/** Turns what a person typed into the characters meant: any width, any script's digits, no gaps. */
export function cleanTyped(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}−]/gu, '')
    .replace(/\p{Nd}/gu, latinDigit);
}

/** A code of any kind, or a token, from what was typed, pasted or scanned (a link included). */
export function cleanCode(typed: string): string {
  const inLink = /\/(?:j|invite|poster|pass|sensor|display)\/([^/?#\s]+)/i.exec(typed)?.[1];
  return cleanTyped(inLink ?? typed)
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** What is wrong with a cleaned code, or null if it could exist. */
export function codeProblem(code: string, length: number): string | null {
  const stray = [...code].find((character) => !CODE_ALPHABET.includes(character));
  if (stray) return `Codes use digits and Latin letters, and never “${stray}”`;
  if (code.length !== length)
    return `The code needs ${length} characters, and this has ${code.length}`;
  return null;
}

export function cleanEmail(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Reads `1200`, `1 200`, `1,200` and `١٢٠٠`. Anything else, such as `-5` or `2.5`, is null. */
export function readWholeNumber(typed: string): number | null {
  // Cleaning drops dashes, which would turn -5 into 5 and 10-20 into 1020.
  if (/[\p{Pd}−]/u.test(typed)) return null;
  const digits = cleanTyped(typed);
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(digits) ? Number(digits.replaceAll(',', '')) : null;
}
