export * from './blocks';
export * from './write';
