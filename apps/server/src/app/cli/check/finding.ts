/** A `note` is worth knowing, but nothing is wrong. A `FIX` says how to mend it. */
export type Finding = [verdict: 'ok' | 'note' | 'FIX', words: string];
