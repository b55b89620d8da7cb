export * from './how-many';
export * from './turnout';
