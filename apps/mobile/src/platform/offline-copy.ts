/** An installed app already holds its own code. */
export function keepOfflineCopy(): void {}

/** An installed app is updated by its store. */
export function watchForRelease(): void {}
