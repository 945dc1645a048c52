import type { Instant } from '@risk-guardian/core/values';
import type { AppStore, PlanId } from '@risk-guardian/core/wire';

/** A subscription as its store sees it now. */
export interface StoreStanding {
  /** Names it across renewals. */
  reference: string;
  planId: PlanId;
  /** `waiting`: not paid for now, but it may come back without the trader opening the app. */
  state: 'active' | 'waiting' | 'ended';
  /** The store's grace period included. */
  expiresAt: Instant | null;
  isTrial: boolean;
  willRenew: boolean;
  /** The user id that the app gave the store with the purchase. */
  buyerToken: string | null;
  /** Where the store refunds a purchase unless told that it was delivered. */
  acknowledge?(): Promise<unknown>;
}

/** Both answer null for what is no subscription to this app, and reject when the store cannot tell. */
export interface Store {
  verify(token: string): Promise<StoreStanding | null>;
  recheck(reference: string): Promise<StoreStanding | null>;
}

export type Stores = Partial<Record<AppStore, Store>>;

export const STORE_NAMES: Record<AppStore, string> = { apple: 'the App Store', google: 'Google Play' };
