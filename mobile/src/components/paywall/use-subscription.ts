import { getMe, listAccounts, type Entitlement } from '@risk-guardian/core/wire';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { patchAnswer, refresh, useEntitled } from '@/api';
import { billing, type Offer } from '@/lib/billing';

/** Opens or locks the app at once, without waiting for the profile to be read again. */
export function applyEntitlement(entitlement: Entitlement): Entitlement {
  patchAnswer(getMe, {}, (me) => ({ ...me, entitlementActive: entitlement.active }));
  void refresh(listAccounts);
  return entitlement;
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: ['entitlement', useEntitled()],
    staleTime: 0,
    queryFn: async () => applyEntitlement(await billing.getEntitlement()),
  });
}

/** Prices are never shown from the offline cache. */
export function useOffers(): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: ['offers', useEntitled()],
    queryFn: billing.getPlans,
    meta: { persist: false },
  });
}
