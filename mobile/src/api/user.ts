import { getMe, getServer, signOut, type ServerMode, type UserProfile } from '@risk-guardian/core/wire';
import type { UseQueryResult } from '@tanstack/react-query';

import { call } from './call';
import { useRead } from './hooks';
import { endSession } from './sign-in-state';

export function useProfile(): UseQueryResult<UserProfile> {
  return useRead(getMe, {});
}

export function useEntitled(): boolean {
  return useProfile().data?.entitlementActive ?? false;
}

export function useServerMode(): ServerMode | undefined {
  return useRead(getServer, {}, { staleTime: Infinity }).data?.mode;
}

/** Whether the broker is the simulated one. */
export function useSimulated(): boolean {
  const mode = useServerMode();
  return mode === 'sandbox' || mode === 'scripted';
}

/** The phone forgets the session at once, whether or not the server can be told. */
export function leaveSession(): void {
  call(signOut).catch(() => undefined);
  endSession();
}
