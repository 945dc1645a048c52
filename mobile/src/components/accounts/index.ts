export { describeStatus } from './account-status';
export { AccountSwitcher } from './account-switcher';
export { MonitorBanner } from './monitor-banner';
export { WithAccount, type KnownAccount } from './with-account';
