/** A tap this soon after another, and within so many points of it, came before anyone could look. */
export const DOUBLE_TAP = { ms: 400, reach: 32 };
