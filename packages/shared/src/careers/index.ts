export * from './careers';
export * from './job-posting';
