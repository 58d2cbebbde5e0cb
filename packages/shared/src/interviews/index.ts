export * from './interview';
export * from './interview-api';
