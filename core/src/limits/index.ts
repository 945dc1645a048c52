export * from './limits';
export * from './lockout';
export * from './trading-day';
export * from './balance-history';
export * from './loosening';
export * from './day-finder';
export * from './peaks';
export * from './day-start';
