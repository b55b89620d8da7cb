export * from './backoff';
export * from './client';
export * from './result';
export type { Stream, StreamOptions } from './stream';
