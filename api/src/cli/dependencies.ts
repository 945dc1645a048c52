import type { ServerMode } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import type { Stores } from '../billing/store';
import type { Bridge } from '../bridge/bridge';
import type { Database } from '../db/database';
import type { Mailer } from '../notify/mailer';
import type { Clock } from '../time/clock';
import type { Settings } from './settings';

/** All that differs between modes. Whoever opens these closes them. */
export interface Dependencies {
  mode: ServerMode;
  settings: Settings;
  log: Logger;
  clock: Clock;
  db: Database;
  bridge: Bridge;
  mailer: Mailer;
  stores: Stores;
  hasRateLimits: boolean;
  /** Where people reach this server, for links in mail. */
  publicUrl(): string;
}
