import { createRequire } from 'node:module';
import type MetaApi from 'metaapi.cloud-sdk';
import type { HistoryStorage, MetaApiOpts } from 'metaapi.cloud-sdk';
import type { ProviderOptions } from '../options';

export interface SdkModule {
  default: typeof MetaApi;
  HistoryStorage: typeof HistoryStorage;
}

/** By `require`, since an import gets the browser build, and only when asked, since it is large. */
export function loadSdk(): SdkModule {
  const sdk = createRequire(import.meta.url)('metaapi.cloud-sdk') as SdkModule;
  // By default it prints socket errors, whose addresses hold the token. Without log4js installed this silences it.
  sdk.default.enableLog4jsLogging();
  return sdk;
}

function sdkOptions(domain: string): MetaApiOpts {
  // The SDK falls back to the real service when the domain is empty.
  if (!domain) throw new Error("The bridge provider's domain is not set");
  return {
    domain,
    // An account's events queue up behind a missing packet or an unanswered request, by default for minutes.
    packetOrderingTimeout: 2,
    requestTimeout: 10,
    retryOpts: { retries: 0 },
  };
}

interface ClientInternals {
  _metaApiWebsocketClient: {
    _processEvent(work: () => unknown, label: string, mayReject?: boolean): Promise<void>;
  };
}

export function newSdkClient(sdk: SdkModule, { token, domain }: ProviderOptions): MetaApi {
  const client = new sdk.default(token, sdkOptions(domain));
  // The SDK's own version keeps two timers alive for a second after each tick, only to log slow listeners.
  (client as unknown as ClientInternals)._metaApiWebsocketClient._processEvent = async (
    work,
    _,
    mayReject,
  ) => {
    try {
      await work();
    } catch (error) {
      if (mayReject) throw error;
    }
  };
  return client;
}
