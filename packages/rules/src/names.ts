/** A name on one line, whatever breaks, tabs or odd spaces were pasted with it. */
export function cleanName(typed: string): string {
  return typed.trim().replace(/\s+/g, ' ');
}
