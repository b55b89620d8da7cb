/** One strong vibration. Safari has no Vibration API, and stays still. */
export function vibrate(): void {
  navigator.vibrate?.(400);
}
