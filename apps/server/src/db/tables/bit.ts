/** SQLite cannot bind booleans. */
export type Bit = 0 | 1;
