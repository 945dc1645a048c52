export * from './decimal';
export * from './time';
export * from './wall-time';
export * from './lists';
