/** Keeps what people typed as text in a page that is built to be printed. */
export function asText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
