export * from './actions';
export * from './api';
export * from './differences';
export * from './edits';
export * from './history';
export * from './moves';
export * from './requisition';
export * from './terms';
