export * from './conduct';
export * from './days';
export * from './summary';
export * from './weeks';
