import { setImmediate as nextTurn } from 'node:timers/promises';
import { balanceChange } from '@risk-guardian/core/limits';
import { type Deal, isPayout, isPnl } from '@risk-guardian/core/market';
import { type Decimal, type Instant, ZERO, big } from '@risk-guardian/core/values';
import type { AccountReading, Snapshot, Tick } from '../../bridge/bridge';
import type { Account, BrokerState } from './account';
import { checkOpening, refreshLimits, takeLateCredit, takeLateTransfers } from './day';
import { lessCredit, ownEquity } from './equity';
import { type HistoryReader, takeHistory } from './history';
import { notePeaks } from './peaks';
import { ReadPace } from './read-pace';
import { setLive } from './unwatched';

/** Whether positions came or went without the deals that did it. */
function hasUntracedChange(before: BrokerState, reading: AccountReading): boolean {
  const ids = new Set(before.positions.map(({ id }) => id));
  const opened = reading.positions.filter(({ id }) => !ids.delete(id));
  return opened.length > reading.deals.length || ids.size > reading.deals.length;
}

function brokerStateOf(snapshot: Snapshot): BrokerState {
  const { mode, currency, isNetting, balance, credit, usedMargin, positions, orders } = snapshot;
  const equity = lessCredit(snapshot.equity, credit);
  const unexplained = ZERO;
  return {
    equity,
    lastReported: null,
    positions,
    orders,
    balance,
    credit,
    usedMargin,
    unexplained,
    mode,
    currency,
    isNetting,
  };
}

/** Turns what the bridge reports, which may come late, twice or not at all, into one current picture of the account. */
export class Feed {
  /** When the latest fresh read that came back was asked for. */
  readAt: Instant = -Infinity;
  /** The broker's own equity, less credit, at that read. */
  lastRead: { askedAt: Instant; equity: Decimal } | null = null;
  /** Counts fresh reads that came back, and deposits and payouts seen. */
  reads = 0;
  cashMoves = 0;
  #positionsSequence = -1;
  #equitySequence = -1;
  #historyFrom: Instant = 0;
  /** Updates that came while a long history was being taken in. */
  #held: AccountReading[] | null = null;
  #wantedRead: 'urgent' | 'soon' | null = null;
  readonly #pace = new ReadPace();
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
    setLive(this.account, false);
  }

  historyFrom(): Instant {
    const { history, current } = this.account.state.archive;
    this.#historyFrom = history ? current.carriedFrom : 0;
    return this.#historyFrom;
  }

  /** A short history is through before this returns; a long one pauses, so as to hold no other account up. */
  async sync(snapshot: Snapshot, read: HistoryReader, onSynced: () => void): Promise<void> {
    const { account } = this;
    const held: AccountReading[] = [];
    this.#held = held;
    account.prices.describe(snapshot.symbols, snapshot.currency);
    account.prices.take(snapshot.quotes, account.now());
    const work = takeHistory(account, snapshot, this.#historyFrom, read);
    while (!work.next().done) {
      setLive(account, false);
      await Promise.all([account.recorder.flush(), nextTurn()]);
      if (this.#held !== held) return;
    }
    this.#held = null;

    const { mode, currency, isNetting, sequence } = snapshot;
    const newer = sequence < this.#positionsSequence ? account.broker : null;
    account.broker = newer ? Object.assign(newer, { mode, currency, isNetting }) : brokerStateOf(snapshot);
    this.#positionsSequence = this.#equitySequence = Math.max(sequence, this.#positionsSequence);
    setLive(account, true);
    if (!newer) this.#checkOpening(account.broker);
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
    const hasZero = prices.hasZeroFor(positions);
    broker.lastReported = hasZero ? (broker.lastReported ?? { equity: broker.equity, at: now }) : null;
    broker.equity =
      equity !== null && equity !== '0' && !hasZero
        ? lessCredit(equity, broker.credit)
        : ownEquity(prices, broker).equity.toFixed();
    return true;
  }

  /** Asks the broker afresh: at once if it is urgent, else at a pace that the provider allows. */
  askForRead(isUrgent = false): void {
    this.#wantedRead = isUrgent ? 'urgent' : (this.#wantedRead ?? 'soon');
  }

  /** Sends a read that is due, and returns when one next will be. */
  readIfDue(now: Instant): Instant {
    const { link, broker, state, services, identity } = this.account;
    if (!this.#wantedRead || !link || !broker) return Infinity;
    if (this.#wantedRead === 'soon' && now < this.#pace.nextAt) return this.#pace.nextAt;
    this.#wantedRead = null;
    this.#pace.noteAsked(now);
    link
      .read(state.archive.current.through)
      .then((reading) => {
        const current = this.account.broker;
        if (this.account.link !== link || this.#held || !current) return;
        this.#apply(current, reading, true);
        if (now >= this.readAt)
          this.lastRead = { askedAt: now, equity: lessCredit(reading.equity, reading.credit) };
        this.readAt = Math.max(this.readAt, now);
        this.reads += 1;
      })
      .catch((error: unknown) => {
        services.log.debug({ err: error, accountId: identity.id }, 'a fresh read of the account failed');
        // With the stream down, the next sync does the same job.
        if (this.account.isLive) this.askForRead();
      })
      .finally(this.onRead);
    return Infinity;
  }

  #apply(broker: BrokerState, reading: AccountReading, isComplete: boolean): void {
    const { account } = this;
    const { fresh, booked } = account.ledger.absorb(reading.deals);
    for (const deal of fresh)
      if (deal.kind === 'trade' && deal.entry !== 'out') account.prices.noteFill(deal);
    const isNewest = reading.sequence >= this.#positionsSequence;
    const hasCash = !fresh.every(isPnl) || (isNewest && reading.credit !== broker.credit);
    if (hasCash) this.cashMoves += 1;
    broker.unexplained = broker.unexplained.minus(booked);

    if (isNewest) {
      const { balance, credit, usedMargin, positions, orders } = reading;
      broker.unexplained = isComplete ? ZERO : broker.unexplained.plus(balance).minus(broker.balance);
      if (!isComplete && hasUntracedChange(broker, reading)) this.askForRead();
      Object.assign(broker, { balance, credit, usedMargin, positions, orders, lastReported: null });
      this.#positionsSequence = reading.sequence;
      if (reading.sequence >= this.#equitySequence || hasCash)
        broker.equity = lessCredit(reading.equity, credit);
      this.#equitySequence = Math.max(this.#equitySequence, reading.sequence);
    }
    this.#notePeaks(reading, fresh, isNewest);

    // A deal from before the reset that shows up after it means that the day opened on a wrong balance.
    const day = account.state.day.opening;
    if (day && fresh.some(({ at }) => at < day.startsAt)) {
      takeLateCredit(account);
      takeLateTransfers(account, fresh);
      this.#isDayInDoubt = true;
    }
    if (isComplete && isNewest) this.#checkOpening(broker);
    if (this.#isDayInDoubt || !broker.unexplained.isZero()) this.askForRead();
    refreshLimits(account);
  }

  #checkOpening(broker: BrokerState): void {
    this.#isDayInDoubt = false;
    checkOpening(this.account, broker);
  }

  #notePeaks(reading: AccountReading, fresh: readonly Deal[], isNewest: boolean): void {
    const { ledger, state } = this.account;
    const [first] = fresh;
    if (!first) return;
    const told = reading.deals.slice(reading.deals.indexOf(first));
    // A payout that came late starts its peaks again, so the deals that overtook it are followed once more.
    const known = isNewest || !fresh.some(isPayout) ? [] : ledger.dealsSince(first.at);
    const later = known.slice(known.findLastIndex(({ id }) => id === told.at(-1)?.id) + 1);
    const deals = [...told, ...later];
    const payoutAt = deals.findIndex(({ id }) => id === state.peaks.lastPayout?.dealId);
    notePeaks(state.peaks, deals, big(reading.balance).minus(balanceChange(told)), payoutAt);
  }
}
