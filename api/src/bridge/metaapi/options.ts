import type { Logger } from 'pino';
import type { Clock } from '../../time/clock';
import type { Sender } from './rest/transport';

export interface ProviderOptions {
  token: string;
  /** Has no default here, so that nothing reaches the real service unless it was configured. */
  domain: string;
  /** Where new terminals run; left out, the provider chooses. */
  region?: string;
  /** Carries closes and cancels. The bridge closes it. */
  exits: Sender;
  clock: Clock;
  log: Logger;
}
