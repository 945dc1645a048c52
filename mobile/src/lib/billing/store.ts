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
  /** The `buyerToken` that it was bought with. */
  buyerToken: string | null;
  /** Tells the store that it has been delivered. Google refunds a purchase left unfinished for three days. */
  finish(): Promise<void>;
}

/** The phone's app store. Its failures are `BillingError`s. */
export interface Store {
  name: AppStore;
  products(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string, buyerToken: string): Promise<StorePurchase>;
  /** The paid subscriptions of the phone's store account. `sync` may ask for that account's password. */
  held(options: { sync: boolean }): Promise<StorePurchase[]>;
}
