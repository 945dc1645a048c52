export { describeStatus } from './account-status';
export { AccountSwitcher } from './account-switcher';
export { AmountsToggle } from './amounts-toggle';
export { MonitorBanner } from './monitor-banner';
export { lastKnownProtection, reasonsOf, useIsStale, useProtectionStatus } from './protection-status';
export { closesAtLines, distanceTo, leftToLose } from './room';
export { WithAccount, type KnownAccount } from './with-account';
