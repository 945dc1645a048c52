export { describeStatus } from './account-status';
export { AccountSwitcher } from './account-switcher';
export { MonitorBanner } from './monitor-banner';
export { lastKnownProtection, protectionWord, reasonsOf, useProtectionStatus } from './protection-status';
export { closesAtLines, distanceTo, leftToLose } from './room';
export { WithAccount, type KnownAccount } from './with-account';
