export * from './checklist';
export * from './task';
