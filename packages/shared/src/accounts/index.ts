export * from './auth-api';
export * from './company';
export * from './member';
