import type { Clock } from '../time/clock';
import type { AppleSettings } from './apple-store';
import type { GoogleSettings } from './google-store';
import type { Stores } from './store';

export interface StoreSettings {
  apple: AppleSettings | undefined;
  google: GoogleSettings | undefined;
}

/** A store's library is large, so it is loaded only where its settings are given, and before any account is guarded. */
export async function openStores({ apple, google }: StoreSettings, clock: Clock): Promise<Stores> {
  const stores: Stores = {};
  if (apple) stores.apple = await (await import('./apple-store')).openAppleStore(apple);
  if (google) stores.google = await (await import('./google-store')).openGoogleStore(google, clock, fetch);
  return stores;
}
