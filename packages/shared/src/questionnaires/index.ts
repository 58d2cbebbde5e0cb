export * from './answers';
export * from './questionnaire';
export * from './questionnaire-api';
