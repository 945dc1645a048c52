export * from './plans';
export * from './habits';
export * from './tilt';
