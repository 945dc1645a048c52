import type { Instant } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Bridge } from '../bridge/bridge';
import type { Database, Queries } from '../db/database';
import type { Guards } from '../guard/guards';
import type { Clock } from '../time/clock';

export interface AccountAlert {
  userId: string;
  accountId: string;
  kind: 'unprotected' | 'protectionEnded' | 'displaced';
  title: string;
  body: string;
  at: Instant;
  isUrgent: boolean;
}

/** Answers from memory. */
interface Subscribers {
  /** Null unless the trader's entitlement has lapsed. */
  protectionEndsBy(userId: string): Instant | null;
  events: { on(name: 'changed', listener: (userId: string) => void): unknown };
}

export interface AccountServices {
  clock: Clock;
  db: Database;
  bridge: Omit<Bridge, 'close'>;
  guards: Guards;
  subscribers: Subscribers;
  outbox: { addAlert(queries: Queries, alert: AccountAlert): Promise<void>; wake(): void };
  log: Logger;
  encryptionKey: string;
  accountsPerUser: number;
}
