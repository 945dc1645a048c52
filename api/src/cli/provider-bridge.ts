import { MetaApiBridge } from '../bridge/metaapi/metaapi-bridge';
import type { ProviderOptions } from '../bridge/metaapi/options';
import { ThreadedTransport } from '../bridge/metaapi/rest/threaded-transport';
import { BUNDLED_TRANSPORT_THREAD } from './installation';

export function openProviderBridge(options: Omit<ProviderOptions, 'exits'>): MetaApiBridge {
  const exits = new ThreadedTransport(BUNDLED_TRANSPORT_THREAD, options.token, options.log);
  return new MetaApiBridge({ ...options, exits });
}
