import type { AppStore } from '@risk-guardian/core/wire';

import type { TrialLength } from './billing';

export interface StoreProduct {
  productId: string;
  price: string;
  trial: TrialLength | null;
}

export interface StorePurchase {
  productId: string;
  token: string;
  /** The `buyerToken` that it was bought with. One bought again in the store itself has none. */
  buyerToken: string | null;
  /** Google only: whether it still waits for `finish`, and whether it is on hold or paused. */
  isUnfinished: boolean;
  isOnHold: boolean;
  /** Tells the store that it has been delivered. Google refunds a purchase left unfinished for three days. */
  finish(): Promise<void>;
}

/** The phone's app store. Its failures are `BillingError`s. */
export interface Store {
  name: AppStore;
  products(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string, buyerToken: string): Promise<StorePurchase>;
  /** The subscriptions of the phone's store account. `sync` may ask for that account's password. */
  held(options: { sync: boolean }): Promise<StorePurchase[]>;
}
