export * from './days';
export * from './ranges';
export * from './report';
export * from './sessions';
