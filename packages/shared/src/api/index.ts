export * from './endpoint';
export * as field from './fields';
export * as out from './reply-fields';
export * from './paging';
export * from './refusal';
export * from './limits';
export * from './validated';
