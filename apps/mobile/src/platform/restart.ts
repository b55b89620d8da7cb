export function restart(renderAgain: () => void): void {
  renderAgain();
}
