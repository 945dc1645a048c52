import { listPlans } from '@risk-guardian/core/wire';

import { call } from '@/api';

import type { Billing } from './billing';
import { localBilling } from './local-billing';
import { phoneStore } from './phone-store';
import { storeBilling } from './store-billing';

export { describeBillingError, managePage, type Offer, type TrialLength } from './billing';

async function current(): Promise<Billing> {
  const catalogue = await call(listPlans);
  return catalogue.billing === 'local' ? localBilling(catalogue) : storeBilling(catalogue, phoneStore);
}

/** The version that the server sells through. */
export const billing: Billing = {
  getPlans: async () => (await current()).getPlans(),
  buy: async (planId) => (await current()).buy(planId),
  restore: async () => (await current()).restore(),
  getEntitlement: async () => (await current()).getEntitlement(),
};
