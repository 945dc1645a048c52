export * from './caps';
export * from './exposure';
export * from './ideas';
export * from './losses';
