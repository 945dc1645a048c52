export * from './rule-set';
export * from './changes';
export * from './rule-text';
export * from './sessions';
