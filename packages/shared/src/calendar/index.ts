export * from './calendar';
export * from './schedule';
