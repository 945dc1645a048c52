import { getMe, getServer, type ServerMode, type UserProfile } from '@risk-guardian/core/wire';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRead } from './hooks';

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
