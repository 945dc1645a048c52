import type { Logger } from 'pino';
import { MetaApiBridge } from '../bridge/metaapi/metaapi-bridge';
import { ThreadedTransport } from '../bridge/metaapi/rest/threaded-transport';
import { bundledFile } from '../installation';
import type { Clock } from '../time/clock';
import type { Settings } from './settings';

export function openProviderBridge(
  token: string,
  settings: Settings,
  clock: Clock,
  log: Logger,
): MetaApiBridge {
  return new MetaApiBridge({
    token,
    domain: settings.TRG_METAAPI_DOMAIN,
    region: settings.TRG_METAAPI_REGION,
    maxResourceSlots: settings.TRG_METAAPI_MAX_RESOURCE_SLOTS,
    exits: new ThreadedTransport(bundledFile('transport-thread.js'), token, log),
    clock,
    log,
  });
}
