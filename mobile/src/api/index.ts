export { accountLabel, patchAccount, selectAccount, useAccount, useAccountId, useAccounts } from './accounts';
export { call } from './call';
export { describeError, hasErrorCode } from './errors';
export { patchAnswer, refresh, usePages, useRead, useWrite } from './hooks';
export { useSocketEvent } from './live';
export { useQuote } from './quotes';
export { useOnline } from './reachability';
export { endSession, onSessionEnd } from './session';
export { leaveSession, useEntitled, useMe, useServerMode, useSimulated } from './user';
