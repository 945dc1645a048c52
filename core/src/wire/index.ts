export * from './connection';
export * from './endpoint';
export * from './errors';
export * from './events';
export * from './guard-view';
export * from './rules';
export * from './trading';
