export * from './approval';
export * from './approval-api';
export * from './cover';
export * from './policy';
export * from './routing';
