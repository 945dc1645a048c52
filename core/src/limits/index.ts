export * from './limits';
export * from './lockout';
export * from './trading-day';
