import { setImmediate as nextTurn } from 'node:timers/promises';
import { balanceChange } from '@risk-guardian/core/limits';
import { type Deal, dealNet } from '@risk-guardian/core/market';
import { type Instant, SECOND_MS, ZERO, big } from '@risk-guardian/core/values';
import type { AccountReading, Snapshot, Tick } from '../../bridge/bridge';
import type { Account, BrokerState } from './account';
import { checkOpening, refreshLimits } from './day';
import { ownEquity } from './equity';
import { type SlicedWork, takeHistory } from './history';

const READ_GAP_MS = SECOND_MS;

/** Turns what the bridge reports, which may come late, twice or not at all, into one current picture of the account. */
export class Feed {
  /** When the latest fresh read that came back was asked for. */
  readAt: Instant = -Infinity;
  /** Counts fresh reads that came back, and deposits and payouts seen. */
  reads = 0;
  cashMoves = 0;
  #positionsSequence = -1;
  #equitySequence = -1;
  #historyFrom: Instant = 0;
  /** Updates that came while a long history was being taken in. */
  #held: AccountReading[] | null = null;
  #wantsRead = false;
  #lastAskedAt: Instant = -Infinity;
  #isDayInDoubt = false;

  constructor(
    private readonly account: Account,
    private readonly onRead: () => void,
  ) {}

  restart(): void {
    this.#positionsSequence = -1;
    this.#equitySequence = -1;
    this.lose();
  }

  lose(): void {
    this.#held = null;
    if (this.account.isLive) this.account.linkChangedAt = this.account.now();
    this.account.isLive = false;
  }

  historyFrom(): Instant {
    this.#historyFrom = this.account.state.archive.current.carriedFrom;
    return this.#historyFrom;
  }

  /** A short history is through before this returns; a long one pauses, so as to hold no other account up. */
  async sync(snapshot: Snapshot, onSynced: () => void): Promise<void> {
    const { account } = this;
    const held: AccountReading[] = [];
    this.#held = held;
    account.prices.describe(snapshot.symbols, snapshot.currency);
    account.prices.take(snapshot.quotes, account.now());
    const work: SlicedWork<void> = takeHistory(account, snapshot, this.#historyFrom);
    while (!work.next().done) {
      if (account.isLive) account.linkChangedAt = account.now();
      account.isLive = false;
      await Promise.all([account.recorder.flush(), nextTurn()]);
      if (this.#held !== held) return;
    }
    this.#held = null;

    const { mode, currency, isNetting, sequence } = snapshot;
    const known = sequence < this.#positionsSequence ? account.broker : null;
    const { balance, credit, equity, positions, orders } = known ?? snapshot;
    const unexplained = known?.unexplained ?? ZERO;
    account.broker = { equity, positions, orders, balance, credit, unexplained, mode, currency, isNetting };
    this.#positionsSequence = this.#equitySequence = Math.max(sequence, this.#positionsSequence);
    if (!account.isLive) account.linkChangedAt = account.now();
    account.isLive = true;
    if (!known) this.#checkOpening(account.broker);
    for (const reading of held) this.update(reading);
    refreshLimits(account);
    onSynced();
  }

  update(reading: AccountReading): void {
    if (this.#held) this.#held.push(reading);
    else if (this.account.broker) this.#apply(this.account.broker, reading, false);
  }

  /** Whether the tick gave a new equity. */
  tick({ sequence, quotes, equity }: Tick, now: Instant): boolean {
    if (sequence < this.#equitySequence) return false;
    const { broker, prices, isLive } = this.account;
    const positions = broker?.positions;
    if (!prices.take(quotes, now) || !positions || !isLive) return false;
    this.#equitySequence = sequence;
    const isGiven = equity !== null && equity !== '0' && !prices.hasZeroFor(positions);
    broker.equity = isGiven ? equity : ownEquity(prices, broker).equity.toFixed();
    return true;
  }

  /** Asks the broker afresh: at once if it is urgent, else at most once a second. */
  askForRead(isUrgent = false): void {
    this.#wantsRead = true;
    if (isUrgent) this.#lastAskedAt = -Infinity;
  }

  /** Sends a read that is due, and returns when one next will be. */
  readIfDue(now: Instant): Instant {
    const { link, broker, state, services, identity } = this.account;
    if (!this.#wantsRead || !link || !broker) return Infinity;
    if (now < this.#lastAskedAt + READ_GAP_MS) return this.#lastAskedAt + READ_GAP_MS;
    this.#wantsRead = false;
    this.#lastAskedAt = now;
    link
      .read(state.archive.current.through)
      .then((reading) => {
        const current = this.account.broker;
        if (this.account.link !== link || this.#held || !current) return;
        this.#apply(current, reading, true);
        this.readAt = Math.max(this.readAt, now);
        this.reads += 1;
      })
      .catch((error: unknown) => {
        services.log.debug({ err: error, accountId: identity.id }, 'a fresh read of the account failed');
        // With the stream down, the next sync does the same job.
        this.#wantsRead ||= this.account.isLive;
      })
      .finally(this.onRead);
    return Infinity;
  }

  #apply(broker: BrokerState, reading: AccountReading, isComplete: boolean): void {
    const { account } = this;
    const { fresh, booked } = account.ledger.absorb(reading.deals);
    const hasCash = fresh.some(({ kind }) => kind === 'cash' || kind === 'credit');
    if (hasCash) this.cashMoves += 1;
    broker.unexplained = broker.unexplained.minus(booked);

    const isNewest = reading.sequence >= this.#positionsSequence;
    if (isNewest) {
      const moved = big(reading.balance).plus(reading.credit).minus(broker.balance).minus(broker.credit);
      broker.unexplained = isComplete ? ZERO : broker.unexplained.plus(moved);
      if (!isComplete && this.#hasUntracedChange(broker, reading)) this.askForRead();
      const { balance, credit, positions, orders } = reading;
      Object.assign(broker, { balance, credit, positions, orders });
      this.#positionsSequence = reading.sequence;
      if (reading.sequence >= this.#equitySequence || hasCash) broker.equity = reading.equity;
      this.#equitySequence = Math.max(this.#equitySequence, reading.sequence);
    }
    this.#notePeaks(reading, fresh);

    // A deal from before the reset that shows up after it means that the day opened on a wrong balance.
    const day = account.state.day.opening;
    this.#isDayInDoubt ||= day !== null && fresh.some(({ at }) => at < day.startsAt);
    if (isComplete && isNewest) this.#checkOpening(broker);
    if (this.#isDayInDoubt || !broker.unexplained.isZero()) this.askForRead();
    refreshLimits(account);
  }

  #checkOpening(broker: BrokerState): void {
    this.#isDayInDoubt = false;
    checkOpening(this.account, broker);
  }

  /** Whether positions came or went without the deals that did it. */
  #hasUntracedChange(before: BrokerState, reading: AccountReading): boolean {
    const ids = new Set(before.positions.map(({ id }) => id));
    const opened = reading.positions.filter(({ id }) => !ids.delete(id));
    return opened.length > reading.deals.length || ids.size > reading.deals.length;
  }

  /** The balance after each deal may have been a peak, even if the next deal gave it back. */
  #notePeaks(reading: AccountReading, fresh: readonly Deal[]): void {
    const { account } = this;
    const [first] = fresh;
    if (!first) return;
    const deals = reading.deals.slice(reading.deals.indexOf(first));
    let balance = big(reading.balance).minus(balanceChange(deals));
    for (const deal of deals) {
      if (deal.kind !== 'credit') balance = balance.plus(dealNet(deal));
      account.state.peaks.raise('closedBalance', balance);
      account.state.peaks.raise('equity', balance);
    }
  }
}
