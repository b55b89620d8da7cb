/** The short address that asks for a venue's code. */
export function typingAddress(joinUrl: string): string {
  return `${new URL(joinUrl).host}/j`;
}
