export * from './application';
export * from './candidate';
export * from './search';
export * from './source';
export * from './stage';
export * from './timeline';
