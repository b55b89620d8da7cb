export { expect } from '@playwright/test';
export * from '../../apps/server/test/people';
export * from './accessibility';
export * from './devices';
export * from './fixtures';
export * from './keyboard';
export * from './read-qr';
