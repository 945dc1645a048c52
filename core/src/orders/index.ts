export * from './order';
export * from './verdict';
