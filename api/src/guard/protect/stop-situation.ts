import { commissionsPaid } from '@risk-guardian/core/caps';
import type { Position } from '@risk-guardian/core/market';
import type { Situation, StopSituation } from '@risk-guardian/core/policies';
import { STOP_GRACE_MS, type StopContext, type StopLeg, hedgedSymbols } from '@risk-guardian/core/stops';
import {
  type Big,
  type Decimal,
  type Instant,
  ZERO,
  big,
  greatest,
  percentOf,
  sum,
} from '@risk-guardian/core/values';
import type { StopStatus } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { commissionPerLot } from '../orders/open-risk';
import type { StopRecord } from '../state/stops';

const STOP_REQUESTS_A_DAY = 200;

export function stopRequestsLeft({ state, today }: Account): number {
  return Math.max(0, STOP_REQUESTS_A_DAY - state.requests.countOn(today.startsAt, 'stops'));
}

export function isLeftAlone(record: StopRecord | undefined, now: Instant): boolean {
  return now < (record?.leftAloneUntil ?? 0);
}

export function graceEndOf(record: StopRecord | undefined): Instant | null {
  return record?.fault ? record.fault.since + STOP_GRACE_MS : null;
}

/** Whether the stop is missing, or failed the risk rule when it was set: faults that are mended whatever the room. */
function isAlwaysFitted(sl: Decimal | null, record: StopRecord | undefined): boolean {
  return sl === null || Boolean(record?.fault?.failsRisk);
}

/** The risk per trade that fitting holds this stop to; null where the rule does not bind it. */
export function riskPctFor(
  { rules }: Situation,
  sl: Decimal | null,
  record: StopRecord | undefined,
): Decimal | null {
  return rules.armed && isAlwaysFitted(sl, record) ? rules.riskPerTradePct : null;
}

function legOf(account: Account, situation: Situation, position: Position, paid: string): StopLeg | null {
  const { now } = situation;
  const { id, symbol, side, volume, openPrice, currentPrice, profit, sl } = position;
  const spec = situation.symbol(symbol);
  const tickValue = spec && situation.tickValue(spec);
  if (!spec || !tickValue || Number(tickValue) <= 0) return null;
  const record = account.state.stops.all[id];
  const isFixed = isLeftAlone(record, now) || !account.prices.live(symbol, now);
  const isOwn = sl !== null && !record?.fault && !record?.fitted;
  const riskPct = riskPctFor(situation, sl, record);
  // Swap and an MT4 commission are in `costs`, and so in equity, already.
  const unpaid = big(commissionPerLot(account, symbol)).times(volume).minus(paid).plus(position.costs);
  return {
    id,
    symbol,
    side,
    volume,
    openPrice,
    currentPrice,
    profit,
    sl,
    tickSize: spec.tickSize,
    minDistance: spec.minDistance,
    tickValue,
    commissionPaid: paid,
    commissionDue: greatest(ZERO, unpaid).toFixed(),
    standing: isFixed ? 'fixed' : isOwn ? 'own' : 'shared',
    riskBudget: riskPct && percentOf(riskPct, record?.equityBefore ?? situation.balance).toFixed(),
  };
}

/** Equity at the positions' prices. A fill can arrive before its tick, and the broker's equity is then ahead of them. */
export function markedEquity({ balance, positions }: Situation): Big {
  return sum([balance, ...positions.map(({ profit }) => profit)]);
}

/** What fitting would go by, were every stop's 30 seconds over. */
export function stopContextOf(account: Account, situation: Situation): StopContext {
  const { rules, limits, ideas } = situation;
  const paid = commissionsPaid(ideas);
  return {
    rules,
    limits,
    equity: markedEquity(situation).toFixed(),
    ideas: [...ideas],
    legs: situation.positions.flatMap(
      (position) => legOf(account, situation, position, paid.get(position.id) ?? '0') ?? [],
    ),
    get pendingRisks() {
      return situation.orders.flatMap((order) => {
        const loss = order.sl === null ? null : account.prices.gain(order, order.sl, order.price);
        return loss?.gt(ZERO)
          ? [loss.plus(big(order.volume).times(commissionPerLot(account, order.symbol))).toFixed()]
          : [];
      });
    },
  };
}

export function stopSituationOf(account: Account, situation: Situation): StopSituation {
  const { stops } = account.state;
  const { now, positions } = situation;
  const hedged = hedgedSymbols(positions);
  const dueAt = positions.flatMap((position) => {
    const record = stops.all[position.id];
    const isMovable = !hedged.has(position.symbol) && !isLeftAlone(record, now);
    return isMovable && isAlwaysFitted(position.sl, record) ? (graceEndOf(record) ?? []) : [];
  });
  if (stops.tooWideSince !== null) dueAt.push(stops.tooWideSince + STOP_GRACE_MS);
  /** A stop in its 30 seconds is left to the trader, and until then its position counts as it stands. */
  const sparingGrace = (leg: StopLeg): StopLeg =>
    now < (graceEndOf(stops.all[leg.id]) ?? 0) ? { ...leg, sl: null, standing: 'fixed' } : leg;
  return {
    dueAt,
    unquoted: positions.filter(({ symbol }) => !account.prices.live(symbol, now)),
    context() {
      const context = stopContextOf(account, situation);
      return { ...context, legs: context.legs.map(sparingGrace) };
    },
  };
}

export function stopStatuses(account: Account): StopStatus[] {
  const { broker, rules, state } = account;
  if (!broker) return [];
  const now = account.now();
  const hedged = hedgedSymbols(broker.positions);
  const fits =
    rules.protectiveStops &&
    rules.autoProtect &&
    broker.mode === 'trade' &&
    account.isLive &&
    stopRequestsLeft(account) > 0;
  return broker.positions.map((position) => {
    const record = state.stops.all[position.id];
    const isMissing = position.sl === null;
    return {
      positionId: position.id,
      setBy: isMissing ? null : state.stops.isFitted(position) ? 'guard' : 'trader',
      graceEndsAt: isMissing ? (graceEndOf(record) ?? position.openAt + STOP_GRACE_MS) : null,
      willBeFitted: isMissing && fits && !hedged.has(position.symbol) && !isLeftAlone(record, now),
    };
  });
}
