interface Versioned {
  version: number;
}

/**
 * Whether the server's word replaces what is held. An older one does not, since it was overtaken on
 * the way. But one that is older than what was held before asking comes from a server that has been
 * restored from a backup, and holds. A stream gives `heldWhenAsked` with each event.
 */
export function supersedes(
  offered: Versioned,
  held: Versioned | null | undefined,
  heldWhenAsked = 0,
): boolean {
  return !held || offered.version >= held.version || offered.version < heldWhenAsked;
}
