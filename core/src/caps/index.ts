export * from './caps';
export { ClosedIdeas, REENTRY_MS } from './closed-ideas';
export * from './exposure';
export * from './ideas';
export * from './losses';
