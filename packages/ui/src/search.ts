/** Without case, accents, spaces or punctuation: `São Paulo` and `sao_paulo` are the same. */
export function foldName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\s]/gu, '');
}
