import type { Entitlement } from '@risk-guardian/core/wire';

import { NOW } from '@/testing/fixtures';

import type { Catalogue } from '../billing';

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  source: null,
  planId: null,
  isTrial: false,
  expiresAt: null,
  willRenew: false,
  isOnHold: false,
  protectionEndsBy: null,
};

export const anEntitlement = (changes: Partial<Entitlement> = {}): Entitlement => ({
  ...NO_ENTITLEMENT,
  active: true,
  source: 'local',
  planId: 'yearly',
  expiresAt: NOW + 7 * 86_400_000,
  willRenew: true,
  ...changes,
});

export const BUYER_TOKEN = '0b9f6c1e-7a52-4c3d-9e11-5a6b7c8d9e0f';

export const localCatalogue = (trialDays: number | null = 7): Catalogue => ({
  billing: 'local',
  stores: [],
  buyerToken: BUYER_TOKEN,
  plans: [
    { id: 'monthly', productId: 'guard.monthly', price: { amount: '19.99', currency: 'USD' }, trialDays },
    { id: 'yearly', productId: 'guard.yearly', price: { amount: '149.99', currency: 'USD' }, trialDays },
  ],
});

export const storeCatalogue = (): Catalogue => ({
  billing: 'stores',
  stores: ['apple', 'google'],
  buyerToken: BUYER_TOKEN,
  plans: localCatalogue(null).plans.map((plan) => ({ ...plan, price: null })),
});
