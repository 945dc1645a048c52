import { MetaApiBridge } from '../bridge/metaapi/metaapi-bridge';
import type { ProviderOptions } from '../bridge/metaapi/options';
import { ThreadedTransport } from '../bridge/metaapi/rest/threaded-transport';
import { bundledFile } from '../installation';

export function openProviderBridge(options: Omit<ProviderOptions, 'exits'>): MetaApiBridge {
  const exits = new ThreadedTransport(bundledFile('transport-thread.js'), options.token, options.log);
  return new MetaApiBridge({ ...options, exits });
}
