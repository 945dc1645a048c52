export * from './rule-set';
export * from './rule-table';
export * from './changes';
export * from './rule-text';
export * from './sessions';
