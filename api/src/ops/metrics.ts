import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database';
import { probe } from '../db/migrate';
import type { Guards } from '../guard/guards';
import type { Calendar } from '../guard/ports';
import { type Clock, systemClock, withDeadline } from '../time/clock';

/** A scrape must not hang with the database. */
const DATABASE_PATIENCE_MS = 3000;

const answerOr = <T>(fallback: T, work: Promise<T>): Promise<T> =>
  withDeadline(systemClock, DATABASE_PATIENCE_MS, work, fallback).catch(() => fallback);

interface Standing {
  isLive: boolean;
  isUnprotected: boolean;
}

interface Measured {
  db: Database;
  clock: Clock;
  calendar: Calendar;
  guards: Guards;
  accounts: { standings(): Standing[] };
  outbox: { depth(): Promise<{ channel: string; count: number }[]> };
}

export function collectMetrics({ db, clock, calendar, guards, accounts, outbox }: Measured): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  const accountGauge = (name: string, help: string, counts: (account: Standing) => boolean): Gauge =>
    gauge(name, help, () => accounts.standings().filter(counts).length);
  accountGauge('trg_accounts', 'Broker accounts, whatever their state', () => true);
  accountGauge('trg_accounts_guarded', 'Accounts in sync with their broker', ({ isLive }) => isLive);
  accountGauge(
    'trg_accounts_unprotected',
    'Accounts whose link or feed has been lost for 30 s, or whose guard did not start',
    ({ isUnprotected }) => isUnprotected,
  );

  gauge('trg_database_up', '1 if the database takes a write now, and else 0', () =>
    answerOr(
      0,
      probe(db).then(() => 1),
    ),
  );

  gauge('trg_news_known', '1 if the calendar holds an event in the next 7 days, and else 0', () =>
    Number(calendar.isKnownAt(clock.now())),
  );

  gauge(
    'trg_accounts_unsaved',
    'Accounts whose records are waiting for the database',
    () => guards.unwrittenCount,
  );
  gauge(
    'trg_clock_skew_seconds',
    'How far this machine’s clock is ahead of the brokers’',
    () => guards.clockSkewMs / 1000,
  );
  gauge('trg_trade_requests_max', 'The most trade requests that one account has sent today', () =>
    [...guards.all()].reduce((most, guard) => Math.max(most, guard.requestsToday), 0),
  );

  const tickToClose = new Histogram({
    name: 'trg_tick_to_close_seconds',
    help: 'From the tick that trips auto-protect to its closes being sent',
    buckets: [0.0005, 0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.5, 1, 2.5],
    registers,
  });
  guards.events.on('closesSent', (_guard, afterMs) => tickToClose.observe(afterMs / 1000));

  const verdicts = new Counter({
    name: 'trg_verdicts_total',
    help: 'Orders judged, by result and reason',
    labelNames: ['result', 'reason'],
    registers,
  });
  guards.events.on('judged', (_guard, { result, reason }) => verdicts.inc({ result, reason: reason ?? '' }));

  registry.registerMetric(
    new Gauge({
      name: 'trg_outbox_depth',
      help: 'Messages waiting to be delivered; absent while the database cannot be read',
      labelNames: ['channel'],
      registers: [],
      async collect() {
        const depths = await answerOr([], outbox.depth());
        this.reset();
        for (const { channel, count } of depths) this.set({ channel }, count);
      },
    }),
  );
  return registry;
}
