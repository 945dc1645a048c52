export * from './challenge';
export * from './safe-payout';
