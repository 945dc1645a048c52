export * from './conduct';
export * from './days';
export * from './records';
export * from './summary';
export * from './weeks';
