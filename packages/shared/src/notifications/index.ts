export * from './notification';
export * from './topics';
