/** An app on a phone runs once, and nothing else writes to its storage. */
export function onOtherTabSaved(_key: string, _listener: () => void): void {}
