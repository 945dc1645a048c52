import type { Logger } from 'pino';
import type { Clock } from '../../time/clock';

export interface ProviderOptions {
  token: string;
  /** Has no default here, so that nothing reaches the real service unless it was configured. */
  domain: string;
  /** Where new terminals run; left out, the provider chooses. */
  region?: string;
  clock: Clock;
  log: Logger;
}
