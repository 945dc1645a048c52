import { LIMIT_NAMES, LOCKOUT_REASONS } from '@risk-guardian/core/limits';
import type { Position } from '@risk-guardian/core/market';
import type { Warning } from '@risk-guardian/core/orders';
import { type Big, type Instant } from '@risk-guardian/core/values';
import type { Account, Holdings } from '../account/account';
import { raisePeak, refreshLimits } from '../account/day';
import type { Feed } from '../account/feed';
import { hasLockout, startLockout } from '../conduct/lockouts';
import { startCancelling } from '../conduct/pending-orders';
import { breachTopic, logBreach } from './breach';
import { Closer } from './closer';
import { LIMIT_WORDS, beginEpisode, episodeTargets, followEpisode } from './episode';
import { type NamedLimit, type ResetRisk, type Terms, linesReached, resetRisk, tripOf } from './lines';
import { TrustedEquity } from './trusted-equity';

export function resetRiskWarning(account: Account, { floor, line }: NamedLimit): Warning {
  const outcome = account.rules.autoProtect
    ? ' Auto-protect closes your positions in the last five minutes unless it recovers.'
    : '';
  const message = `After the reset your floor will be ${account.money(floor)}, and equity is at or below ${account.money(line)}.${outcome}`;
  return { code: 'resetRisk', message };
}

/** Auto-protect and breach detection for one account. */
export class Protector {
  /** A tick needs a closer look only when its equity is at or under `wakeBelow`, or over `peak`. */
  wakeBelow = -Infinity;
  peak = Infinity;
  readonly closer: Closer;
  readonly #trusted: TrustedEquity;

  constructor(
    private readonly account: Account,
    feed: Feed,
    onReply: () => void,
    private readonly onClosesSent: (afterMs: number) => void,
  ) {
    this.closer = new Closer(account, feed, onReply);
    this.#trusted = new TrustedEquity(account, feed);
  }

  /** Notes a new high in equity; returns whether that moved a floor. */
  notePeak(holdings: Holdings): boolean {
    const { account } = this;
    const { rules, state } = account;
    const equity = Number(holdings.equity);
    // Without a price for each position, equity is our own guess from older quotes.
    const isHigher = equity > Number(state.peaks.equity) && !account.prices.hasZeroFor(holdings.positions);
    const trails = rules.drawdownType === 'trailing' && rules.trailOn === 'equity';
    if (isHigher && trails) {
      raisePeak(account, 'equity', this.#trusted.forPeak(holdings));
      refreshLimits(account);
    } else if (isHigher) {
      state.peaks.equity = holdings.equity;
      account.recorder.touchState();
    }
    this.peak = Number(state.peaks.equity);
    return isHigher && trails;
  }

  /** Compares equity with every line and acts, closes first. `startedMs` is when the reading came. Returns when to look again. */
  judge(holdings: Holdings, now: Instant, startedMs: number): Instant {
    const { account } = this;
    this.notePeak(holdings);
    const { rules, baseline, limits, today, state } = account;
    this.wakeBelow = -Infinity;
    if (!baseline) return Infinity;
    const terms: Terms = { rules, baseline, limits, today };
    const risk = resetRisk(account, holdings, terms, now);
    const lines = [limits.dailyLoss, limits.drawdown, risk.tomorrow].flatMap((limit) =>
      limit ? [limit] : [],
    );
    const { equity, recheckAt } = this.#trusted.judge(
      holdings,
      Math.max(...lines.map(({ line }) => Number(line))),
      now,
    );

    const trip = holdings.mode === 'trade' ? tripOf(account, terms, risk, equity) : null;
    if (trip && holdings.positions.length > 0) {
      // Positions stuck since yesterday are still that episode's; today's make it a new one.
      const stuck = state.episode ? episodeTargets(state.episode, holdings, now) : [];
      if (state.episode && stuck.length === holdings.positions.length) state.episode.until = today.resetsAt;
      else {
        this.closer.sweep(holdings.positions, now);
        const afterMs = account.services.clock.stopwatchMs() - startedMs;
        beginEpisode(account, holdings, trip, equity, afterMs);
        this.onClosesSent(afterMs);
      }
      this.#lockOut(trip.limit, equity);
    }
    if (trip) {
      for (const order of holdings.orders)
        startCancelling(account, order, trip.limit.name, LOCKOUT_REASONS[trip.limit.name]);
    }
    this.#noteLines(holdings, equity);
    this.#noteFloors(holdings, equity);
    this.#noteResetRisk(risk, equity);

    // Lines already passed need no second look. A fall on a flat account does: it shows a position that we missed.
    const ahead = lines.flatMap(({ line, floor }) => [line, floor]).filter((level) => equity.gt(level));
    const isPastALine = ahead.length < 2 * lines.length;
    const missedPosition = isPastALine && holdings.positions.length === 0 ? [equity.minus(1).toFixed()] : [];
    this.wakeBelow = Math.max(...[...ahead, ...missedPosition].map(Number));
    return Math.min(recheckAt, risk.recheckAt);
  }

  /** Sends whatever closes and cancels are due, with the stream up or not. Returns when to look again. */
  sweep(holdings: Holdings, now: Instant): Instant {
    const { account, closer } = this;
    if (holdings.mode !== 'trade') return Infinity;
    const { episode } = account.state;
    const tripped = episode && account.rules.autoProtect ? episodeTargets(episode, holdings, now) : [];
    const dueAt = closer.sweep([...new Set([...tripped, ...this.#outsideTargets(holdings)])], now);
    return Math.min(dueAt, episode ? followEpisode(account, holdings, episode, closer, now) : Infinity);
  }

  #outsideTargets({ positions }: Holdings): Position[] {
    const { state, ledger } = this.account;
    if (state.closingTradeIds.length === 0) return [];
    const trades = ledger.trades.filter(
      ({ id, closeAt }) => closeAt === null && state.closingTradeIds.includes(id),
    );
    state.closingTradeIds = trades.map(({ id }) => id);
    // What an MT4 partial fill leaves has a ticket that no deal has named yet.
    const named = new Set(ledger.trades.flatMap(({ positionIds }) => positionIds));
    return positions.filter(({ id, symbol, side, openAt }) =>
      trades.some((trade) =>
        named.has(id)
          ? trade.positionIds.includes(id)
          : trade.symbol === symbol && trade.side === side && trade.openAt === openAt,
      ),
    );
  }

  #lockOut(limit: NamedLimit, equity: Big): void {
    const { account } = this;
    if (hasLockout(account, ...LIMIT_NAMES)) return;
    const lockout = { cause: limit.name, since: account.now(), until: account.today.resetsAt };
    startLockout(
      account,
      lockout,
      `Equity is ${account.money(equity)}; the line is ${account.money(limit.line)}.`,
    );
  }

  #noteLines(holdings: Holdings, equity: Big): void {
    const { mode } = holdings;
    const { account } = this;
    const { state, rules, limits } = account;
    const reached = rules.autoProtect ? linesReached(limits, equity) : [];
    // Equity that merely stays inside the drawdown buffer starts no new lockout each day.
    const [fresh] = reached.filter(({ name }) => name === 'dailyLoss' || !state.isInsideDrawdownBuffer);
    if (fresh && mode === 'trade') this.#lockOut(fresh, equity);
    for (const name of mode === 'monitor' ? LIMIT_NAMES : []) {
      const limit = reached.find((one) => one.name === name);
      if (!this.#isNews(`limitNear ${name}`, limit !== undefined, holdings) || !limit) continue;
      const numbers = `Equity is ${account.money(equity)} and the ${LIMIT_WORDS[name]} floor is ${account.money(limit.floor)}.`;
      account.alert(
        'limitNear',
        'You are near a limit',
        `${numbers} With an investor password the guard cannot close anything.`,
      );
    }
    const isInside = reached.some(({ name }) => name === 'drawdown');
    if (isInside === state.isInsideDrawdownBuffer) return;
    state.isInsideDrawdownBuffer = isInside;
    account.recorder.saveState();
  }

  #noteFloors(holdings: Holdings, equity: Big): void {
    const { account } = this;
    for (const name of LIMIT_NAMES) {
      const limit = account.limits[name];
      const isTouched = limit !== null && equity.lte(limit.floor);
      if (this.#isNews(breachTopic(name), isTouched, holdings) && limit)
        logBreach(account, name, limit, equity);
    }
  }

  /** Being past a level is told once a day, but not on each idle day of an account that was left there. */
  #isNews(topic: string, isPast: boolean, { positions }: Holdings): boolean {
    const { account } = this;
    const { state, ledger, today, recorder } = account;
    if (state.toldOn[topic] === undefined) return isPast && account.tellsToday(topic);
    if (account.hasToldToday(topic)) return false;
    if (!isPast) {
      delete state.toldOn[topic];
      recorder.touchState();
      return false;
    }
    const isIdle =
      positions.length === 0 && !ledger.dealsSince(today.startsAt).some(({ kind }) => kind === 'trade');
    return !isIdle && account.tellsToday(topic);
  }

  #noteResetRisk({ tomorrow }: ResetRisk, equity: Big): void {
    const { account } = this;
    if (!tomorrow || equity.gt(tomorrow.line) || account.state.episode || !account.tellsToday('resetRisk'))
      return;
    account.alert(
      'resetRisk',
      'The reset could breach your account',
      resetRiskWarning(account, tomorrow).message,
    );
  }
}
