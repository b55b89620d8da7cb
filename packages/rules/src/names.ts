/** The zero-width spaces. Joiners stay, since emoji and many scripts are spelt with them. */
const UNSEEN = /[\u200b\u2060\ufeff]/g;

/** A name on one line, whatever breaks, tabs or odd spaces were pasted with it. */
export function cleanName(typed: string): string {
  return typed.replace(UNSEEN, '').trim().replace(/\s+/g, ' ');
}
