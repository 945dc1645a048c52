export * from './candles';
export * from './deal';
export * from './news-event';
export * from './position';
export * from './symbol';
export * from './trade';
export * from './trades-from-deals';
