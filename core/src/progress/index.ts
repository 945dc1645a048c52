export * from './balance-curve';
export * from './challenge';
export * from './history';
export * from './safe-payout';
