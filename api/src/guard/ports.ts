import type { NewsEvent } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { NotificationKind } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import type { Bridge } from '../bridge/bridge';
import type { Database, Queries } from '../db/database';
import type { Clock } from '../time/clock';

/** Answers from memory, since orders and timers ask it. */
export interface Calendar {
  /** Edges included, oldest first. `from` is at most two days past, and `until` at most eight days ahead. */
  highImpactBetween(from: Instant, until: Instant): readonly NewsEvent[];
  /** Whether it holds any event in the 7 days after `now`. */
  isKnownAt(now: Instant): boolean;
}

export interface Alert {
  userId: string;
  accountId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  at: Instant;
  /** The trader's if-then plan for this reason, where there is one, is added to the body. */
  planTrigger?: string;
  /** Whether it goes by e-mail too. */
  isUrgent: boolean;
}

interface AlertOutbox {
  /** Part of the caller's write, so that an alert and its cause are stored together. */
  addAlert(queries: Queries, alert: Alert): Promise<void>;
  /** For an urgent alert while the database is down. */
  sendUnstored(alert: Alert): void;
  /** Called after that write has committed. */
  wake(): void;
}

export interface GuardServices {
  clock: Clock;
  db: Database;
  bridge: Bridge;
  calendar: Calendar;
  outbox: AlertOutbox;
  log: Logger;
}

export interface GuardedAccount {
  id: string;
  userId: string;
  /** How alerts name it, such as "MT5 700001". */
  label: string;
}
