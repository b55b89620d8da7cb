/** React remembers that a screen's code failed to load, so only a reload fetches it again. */
export function restart(_renderAgain: () => void): void {
  location.reload();
}
