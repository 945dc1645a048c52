export * from './plans';
export * from './habits';
export * from './tilt';
export * from './closed-trades';
export * from './findings';
export * from './insights';
export * from './review';
