export * from './backoff';
export * from './client';
export type * from './options';
export * from './result';
export * from './server-clock';
export type { Stream, StreamOptions } from './stream';
