export * from './skills';
