import type { Logger } from 'pino';
import type { Clock } from '../../time/clock';
import type { ExitSender } from './rest/exit-queue';

export interface ProviderOptions {
  token: string;
  /** Has no default here, so that nothing reaches the real service unless it was configured. */
  domain: string;
  /** Where new terminals run; left out, the provider chooses. */
  region?: string;
  /** The most that may be bought for one terminal; left out, 1. */
  maxResourceSlots?: number;
  /** Carries closes and cancels. The bridge closes it. */
  exits: ExitSender;
  clock: Clock;
  log: Logger;
}
