export * from './budget';
export * from './department';
export * from './headcount-api';
