export * from './fit-stops';
export * from './outlook';
export * from './stop-context';
