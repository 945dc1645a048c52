export {
  accountLabel,
  hasLapsed,
  patchAccount,
  selectAccount,
  useAccount,
  useAccountId,
  useAccountList,
  useAccountPart,
} from './accounts';
export { call } from './call';
export { failureMessage, hasErrorCode } from './errors';
export { patchAnswer, refresh, usePages, useRead, useWrite, type Pages } from './hooks';
export { useSocketEvent } from './live';
export { useOnline } from './reachability';
export { endSession, onSessionEnd } from './sign-in-state';
export { leaveSession } from './sign-out';
export { useEntitled, useProfile, useServerMode, useSimulated } from './user';
export { useRefreshOnChange } from './use-refresh-on-change';
