import type { Trade } from '@risk-guardian/core/market';
import type { Verdict } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import { SECOND_MS } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { Queries } from '../../db/database';
import type { Cancel } from '../../time/clock';
import type { Alert, GuardServices } from '../ports';
import { type OrderRecord, saveEvents, saveOrders, saveRules, saveState, saveTrades } from './queries';
import type { StoredState } from '../state/guard-state';

const RETRY_MS = SECOND_MS;
/** How many events, alerts and orders wait for a database that is down; the oldest give way. */
const MOST_WAITING = 1000;

class Batch {
  events = new Map<string, GuardEvent>();
  orders = new Map<string, OrderRecord>();
  trades = new Map<string, Trade | null>();
  alerts: Alert[] = [];

  /** Takes back a batch that could not be written; what is newer wins. */
  putBack(older: Batch): void {
    this.events = new Map([...older.events, ...this.events].slice(-MOST_WAITING));
    this.orders = new Map([...older.orders, ...this.orders].slice(-MOST_WAITING));
    this.trades = new Map([...older.trades, ...this.trades]);
    this.alerts = [...older.alerts, ...this.alerts].slice(-MOST_WAITING);
  }
}

/** A change of rules is stored before it takes effect, and is not tried again. */
interface RuleChange {
  rules: RuleSet;
  events: GuardEvent[];
}

/** Writes a guard's state and records behind its back, in one transaction, so that no close waits for the database. */
export class Recorder {
  #pending: Batch | null = null;
  #writing: Batch | null = null;
  #isStateDirty = false;
  #lastWrite: Promise<boolean> = Promise.resolve(true);
  #nextWrite: Promise<boolean> | null = null;
  #cancelRetry: Cancel | null = null;
  #isStopped = false;

  constructor(
    private readonly services: GuardServices,
    private readonly accountId: string,
    private readonly state: StoredState,
    private readonly onLogged: (event: GuardEvent) => void,
  ) {}

  /** For a change that may wait for the next write. */
  touchState(): void {
    this.#isStateDirty = true;
  }

  saveState(): void {
    this.#isStateDirty = true;
    if (!this.#cancelRetry) void this.flush();
  }

  saveEvent(event: GuardEvent): void {
    this.#batch().events.set(event.id, event);
  }

  saveAlert(alert: Alert): void {
    this.#batch().alerts.push(alert);
  }

  saveOrder(order: OrderRecord): void {
    this.#batch().orders.set(order.id, order);
  }

  saveTrade(id: string, trade: Trade | null): void {
    this.#batch().trades.set(id, trade);
  }

  unwrittenVerdict(id: string): Verdict | undefined {
    return (this.#pending?.orders.get(id) ?? this.#writing?.orders.get(id))?.verdict;
  }

  /** Whether everything recorded so far is now durable. It never rejects. */
  flush(): Promise<boolean> {
    if (this.#nextWrite) return this.#nextWrite;
    if (!this.#isStateDirty) return this.#lastWrite;
    this.#nextWrite = this.#enqueue(null);
    return this.#nextWrite;
  }

  saveRules(change: RuleChange): Promise<boolean> {
    return this.#enqueue(change);
  }

  stop(): void {
    this.#isStopped = true;
    this.#cancelRetry?.();
  }

  #batch(): Batch {
    this.saveState();
    return (this.#pending ??= new Batch());
  }

  #enqueue(change: RuleChange | null): Promise<boolean> {
    this.#lastWrite = this.#lastWrite.then(() => this.#write(change));
    return this.#lastWrite;
  }

  async #write(change: RuleChange | null): Promise<boolean> {
    if (this.#isStopped) return false;
    const { db, outbox, log } = this.services;
    // Taken as late as can be, so that one write carries all that happened while it waited.
    let stateJson: string | undefined;
    const take = (): string => {
      if (!change) this.#nextWrite = null;
      [this.#writing, this.#pending, this.#isStateDirty] = [this.#pending, null, false];
      return JSON.stringify(this.state);
    };
    try {
      await db.write((queries) => this.#store(queries, (stateJson ??= take()), change));
    } catch (error) {
      log.error({ err: error, accountId: this.accountId }, 'the guard could not write its records');
      if (stateJson === undefined) take();
      this.#retryLater();
      return false;
    }
    const written = this.#writing;
    this.#writing = null;
    if (written?.alerts.length) outbox.wake();
    for (const event of [...(written?.events.values() ?? []), ...(change?.events ?? [])])
      this.onLogged(event);
    return true;
  }

  async #store(queries: Queries, stateJson: string, change: RuleChange | null): Promise<void> {
    const { accountId } = this;
    const batch = this.#writing;
    await saveState(queries, accountId, stateJson);
    if (change) {
      await saveRules(queries, accountId, change.rules);
      await saveEvents(queries, accountId, change.events);
    }
    if (!batch) return;
    if (batch.orders.size > 0) await saveOrders(queries, accountId, [...batch.orders.values()]);
    if (batch.events.size > 0) await saveEvents(queries, accountId, [...batch.events.values()]);
    if (batch.trades.size > 0) await saveTrades(queries, accountId, batch.trades);
    for (const alert of batch.alerts) await this.services.outbox.addAlert(queries, alert);
  }

  #retryLater(): void {
    if (this.#writing) (this.#pending ??= new Batch()).putBack(this.#writing);
    this.#writing = null;
    this.#isStateDirty = true;
    if (this.#isStopped) return;
    this.#cancelRetry ??= this.services.clock.after(RETRY_MS, () => {
      this.#cancelRetry = null;
      void this.flush();
    });
  }
}
