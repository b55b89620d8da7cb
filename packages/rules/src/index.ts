export * from './calendar';
export * from './codes';
export * from './count';
export * from './curve';
export * from './doors';
export * from './line';
export * from './plan';
export * from './ticket';
