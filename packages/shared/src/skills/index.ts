export * from './skills';
export { asProperName } from './term-finder';
