import { LOCKOUT_REASONS } from '@risk-guardian/core/limits';
import type { Position } from '@risk-guardian/core/market';
import type { Warning } from '@risk-guardian/core/orders';
import { type Big, type Instant } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { refreshLimits } from '../account/day';
import type { Feed } from '../account/feed';
import { lockOutAtLine, reviewLimits, watchedLevels } from '../limits/limit-review';
import type { NamedLimit } from '../limits/lines';
import { startCancelling } from './pending-orders';
import { Closer } from './closer';
import { beginLiquidation, liquidationTargets, followLiquidation } from './liquidation';
import { type ResetRisk, type Terms, resetRisk, tripOf } from './lines';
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
  notePeak(broker: BrokerState): boolean {
    const { account } = this;
    const { rules, state } = account;
    const equity = Number(broker.equity);
    // Without a price for each position, equity is our own guess from older quotes.
    const isHigher =
      equity > Number(state.peaks.current.equity) && !account.prices.hasZeroFor(broker.positions);
    const trails = rules.drawdownType === 'trailing' && rules.trailOn === 'equity';
    if (isHigher && trails) {
      account.state.peaks.raise('equity', this.#trusted.forPeak(broker));
      refreshLimits(account);
    } else if (isHigher) {
      state.peaks.noteEquityHigh(broker.equity);
    }
    this.peak = Number(state.peaks.current.equity);
    return isHigher && trails;
  }

  /** Compares equity with every line and acts, closes first. `startedMs` is when the reading came. Returns when to look again. */
  judge(broker: BrokerState, now: Instant, startedMs: number): Instant {
    const { account } = this;
    this.notePeak(broker);
    const { rules, baseline, limits, today, state } = account;
    this.wakeBelow = -Infinity;
    if (!baseline) return Infinity;
    const terms: Terms = { rules, baseline, limits, today };
    const risk = resetRisk(account, broker, terms, now);
    const lines = [limits.dailyLoss, limits.drawdown, risk.tomorrow].flatMap((limit) =>
      limit ? [limit] : [],
    );
    const { equity, recheckAt } = this.#trusted.judge(
      broker,
      Math.max(...lines.map(({ line }) => Number(line))),
      now,
    );

    const trip = broker.mode === 'trade' ? tripOf(account, terms, risk, equity) : null;
    if (trip && broker.positions.length > 0) {
      // Positions stuck since yesterday are still that episode's; today's make it a new one.
      const stuck = state.liquidations.current
        ? liquidationTargets(state.liquidations.current, broker, now)
        : [];
      if (state.liquidations.current && stuck.length === broker.positions.length)
        state.liquidations.current.until = today.resetsAt;
      else {
        this.closer.sweep(broker.positions, now);
        const afterMs = account.services.clock.stopwatchMs() - startedMs;
        beginLiquidation(account, broker, trip, equity, afterMs);
        this.onClosesSent(afterMs);
      }
      lockOutAtLine(account, trip.limit, equity);
    }
    if (trip) {
      for (const order of broker.orders)
        startCancelling(account, order, trip.limit.name, LOCKOUT_REASONS[trip.limit.name]);
    }
    reviewLimits(account, broker, equity);
    this.#noteResetRisk(risk, equity);

    // Lines already passed need no second look. A fall on a flat account does: it shows a position that we missed.
    const ahead = lines.flatMap(({ line, floor }) => [line, floor]).filter((level) => equity.gt(level));
    const isPastALine = ahead.length < 2 * lines.length;
    const missedPosition = isPastALine && broker.positions.length === 0 ? [equity.minus(1).toFixed()] : [];
    this.wakeBelow = Math.max(
      ...[...ahead, ...missedPosition].map(Number),
      ...watchedLevels(account).filter((level) => equity.gt(level)),
    );
    return Math.min(recheckAt, risk.recheckAt);
  }

  /** Sends whatever closes and cancels are due, with the stream up or not. Returns when to look again. */
  sweep(broker: BrokerState, now: Instant): Instant {
    const { account, closer } = this;
    if (broker.mode !== 'trade') return Infinity;
    const episode = account.state.liquidations.current;
    const tripped = episode && account.rules.autoProtect ? liquidationTargets(episode, broker, now) : [];
    const dueAt = closer.sweep([...new Set([...tripped, ...this.#outsideTargets(broker)])], now);
    return Math.min(dueAt, episode ? followLiquidation(account, broker, episode, closer, now) : Infinity);
  }

  #outsideTargets({ positions }: BrokerState): Position[] {
    const { state, ledger } = this.account;
    if (state.conduct.closingTradeIds.length === 0) return [];
    const trades = ledger.trades.filter(
      ({ id, closeAt }) => closeAt === null && state.conduct.closingTradeIds.includes(id),
    );
    if (trades.length < state.conduct.closingTradeIds.length)
      state.conduct.setClosingTradeIds(trades.map(({ id }) => id));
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

  #noteResetRisk({ tomorrow }: ResetRisk, equity: Big): void {
    const { account } = this;
    if (
      !tomorrow ||
      equity.gt(tomorrow.line) ||
      account.state.liquidations.current ||
      account.wasToldToday('resetRisk')
    )
      return;
    account.markToldToday('resetRisk');
    account.alert(
      'resetRisk',
      'The reset could breach your account',
      resetRiskWarning(account, tomorrow).message,
    );
  }
}
