import type { TracedTrade } from '@risk-guardian/core/market';
import type { Verdict } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import { SECOND_MS } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import { Mutex } from 'async-mutex';
import type { Queries } from '../../db/database';
import type { Cancel } from '../../time/clock';
import type { Alert, GuardServices } from '../ports';
import type { StoredState } from '../state/guard-state';
import { Batch } from './batch';
import { type Gap, type OrderRecord, saveEvents, saveHistory, saveRules, saveState } from './queries';

const RETRY_MS = SECOND_MS;
/** An alert waits this long for the database before it leaves without it. */
const ALERT_WAIT_MS = 3 * SECOND_MS;

/** A change of rules is stored before it takes effect, and is not tried again. */
interface RuleChange {
  rules: RuleSet;
  events: GuardEvent[];
}

/** The state as it stood when a write began. */
interface Taken {
  stateJson: string;
  history: StoredState['history'];
}

/** Writes a guard's state and records behind its back, in one transaction, so that no close waits for the database. */
export class Recorder {
  #pending: Batch | null = null;
  #writing: Batch | null = null;
  #isStateDirty = false;
  #hasFailed = false;
  #lastWrite: Promise<boolean> = Promise.resolve(true);
  #nextWrite: Promise<boolean> | null = null;
  #cancelRetry: Cancel | null = null;
  #cancelAlertWait: Cancel | null = null;
  #storedHistory: StoredState['history'];
  #isStopped = false;
  readonly #turns = new Mutex();

  constructor(
    private readonly services: GuardServices,
    private readonly accountId: string,
    private readonly state: StoredState,
    private readonly onLogged: (event: GuardEvent) => void,
  ) {
    this.#storedHistory = state.history;
  }

  /** Whether the last write failed. */
  get isBehind(): boolean {
    return this.#hasFailed;
  }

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
    this.#awaitAlerts();
  }

  saveOrder(order: OrderRecord): void {
    this.#batch().orders.set(order.id, order);
  }

  saveTrade(trade: TracedTrade, hasFewerCloses: boolean): void {
    const batch = this.#batch();
    if (hasFewerCloses || batch.trades.get(trade.id) === null) batch.shrunkTradeIds.push(trade.id);
    batch.trades.set(trade.id, trade);
  }

  removeTrade(id: string): void {
    this.#batch().trades.set(id, null);
  }

  saveUnwatched(gap: Gap): void {
    this.#batch().gaps.push(gap);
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
    this.#cancelAlertWait?.();
  }

  #batch(): Batch {
    this.saveState();
    return (this.#pending ??= new Batch());
  }

  #enqueue(change: RuleChange | null): Promise<boolean> {
    this.#lastWrite = this.#turns.runExclusive(() => this.#write(change));
    return this.#lastWrite;
  }

  async #write(change: RuleChange | null): Promise<boolean> {
    if (this.#isStopped) return false;
    const { db, outbox, log } = this.services;
    // Taken as late as can be, so that one write carries all that happened while it waited.
    let taken: Taken | undefined;
    try {
      await db.write((queries) => this.#store(queries, (taken ??= this.#take(change)), change));
    } catch (error) {
      if (!this.#hasFailed)
        log.error({ err: error, accountId: this.accountId }, 'the guard could not write its records');
      if (!taken) this.#take(change);
      this.#hasFailed = true;
      this.#retryLater();
      this.#sendWaitingAlerts();
      return false;
    }
    const written = this.#writing;
    [this.#writing, this.#hasFailed] = [null, false];
    this.#storedHistory = taken?.history ?? null;
    if (written?.alerts.length) outbox.wake();
    if (!this.#pending?.alerts.length) this.#stopAwaitingAlerts();
    for (const event of [...(written?.events.values() ?? []), ...(change?.events ?? [])])
      this.onLogged(event);
    return true;
  }

  #take(change: RuleChange | null): Taken {
    if (!change) this.#nextWrite = null;
    [this.#writing, this.#pending, this.#isStateDirty] = [this.#pending, null, false];
    return { stateJson: JSON.stringify({ ...this.state, history: undefined }), history: this.state.history };
  }

  async #store(queries: Queries, { stateJson, history }: Taken, change: RuleChange | null): Promise<void> {
    const { accountId } = this;
    const batch = this.#writing;
    await saveState(queries, accountId, stateJson);
    if (history !== this.#storedHistory) await saveHistory(queries, accountId, JSON.stringify(history));
    if (change) {
      await saveRules(queries, accountId, change.rules);
      await saveEvents(queries, accountId, change.events);
    }
    if (!batch) return;
    await batch.store(queries, accountId);
    for (const alert of batch.alerts) await this.services.outbox.addAlert(queries, alert);
  }

  /** A write may hang rather than fail. */
  #awaitAlerts(): void {
    if (this.#isStopped) return;
    this.#cancelAlertWait ??= this.services.clock.after(ALERT_WAIT_MS, () => {
      this.#cancelAlertWait = null;
      this.#sendWaitingAlerts();
      this.#awaitAlerts();
    });
  }

  #stopAwaitingAlerts(): void {
    this.#cancelAlertWait?.();
    this.#cancelAlertWait = null;
  }

  /** The outbox knows which have left already. */
  #sendWaitingAlerts(): void {
    for (const batch of [this.#writing, this.#pending])
      for (const alert of batch?.alerts ?? []) this.services.outbox.sendUnstored(alert);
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
