import { type Position, dealNet } from '@risk-guardian/core/market';
import { type Big, type Instant, SECOND_MS, sum } from '@risk-guardian/core/values';
import type { CloseStep } from '@risk-guardian/core/wire';
import type { Account, BrokerState } from '../account/account';
import type { Liquidation } from '../state/liquidations';
import { LIMIT_WORDS } from '../limits/lines';
import type { Closer } from './closer';
import type { Trip } from './lines';

const TELL_OF_FAILURE_AFTER_MS = 5 * SECOND_MS;

function explain(account: Account, { cause, limit, isLockoutOnly }: Trip, equity: Big): string {
  if (isLockoutOnly) return 'A position was open during the auto-protect lockout.';
  const line = `${cause === 'resetRisk' ? 'tomorrow’s' : 'the'} auto-protect line of ${account.money(limit.line)}`;
  return `Equity of ${account.money(equity)} reached ${line}; the ${LIMIT_WORDS[limit.name]} floor is ${account.money(limit.floor)}.`;
}

function saveLiquidation(
  account: Account,
  { serial, cause, message, trippedAt, receipt }: Liquidation,
): void {
  const detail = { receipt: structuredClone(receipt) };
  account.recorder.saveEvent({
    id: String(serial),
    kind: 'autoClose',
    reason: cause,
    message,
    at: trippedAt,
    detail,
  });
}

function stepFor({ id, symbol, side, volume }: Position, sentAfterMs: number): CloseStep {
  return {
    positionId: id,
    symbol,
    side,
    volume,
    attempts: 1,
    sentAfterMs,
    closedAfterMs: null,
    price: null,
    net: null,
    problem: null,
  };
}

/** Records an auto-close whose first closes have just gone out. */
export function beginLiquidation(
  account: Account,
  broker: BrokerState,
  trip: Trip,
  equity: Big,
  sentAfterMs: number,
): void {
  const { state } = account;
  const why = explain(account, trip, equity);
  const closes = broker.positions.map((position) => stepFor(position, sentAfterMs));
  const { line, floor } = trip.limit;
  const started: Liquidation = {
    serial: state.eventIds.take(),
    cause: trip.cause,
    message: why,
    trippedAt: account.now(),
    until: account.today.resetsAt,
    hasToldOfFailure: false,
    receipt: {
      line,
      floor,
      equity: equity.toFixed(),
      closes,
      cancelledOrders: 0,
      flatAfterMs: null,
      balanceBefore: null,
      gaveUpAfterMs: null,
      isFittedStop: false,
      balanceAfter: null,
    },
  };
  state.liquidations.set(started);
  saveLiquidation(account, started);
  account.alert(
    'autoClose',
    'Auto-protect fired',
    `${why} The guard is closing every position; new trades wait until the reset.`,
  );
}

export function liquidationTargets(
  { until }: Liquidation,
  { positions }: BrokerState,
  now: Instant,
): readonly Position[] {
  return now < until ? positions : positions.filter(({ openAt }) => openAt < until);
}

export function stillOpenText({ receipt }: Liquidation): string {
  return receipt.closes
    .filter(({ closedAfterMs }) => closedAfterMs === null)
    .map(
      ({ side, volume, symbol, problem }) => `${side} ${volume} ${symbol}${problem ? ` (${problem})` : ''}`,
    )
    .join('; ');
}

function noteFills(account: Account, episode: Liquidation, step: CloseStep): void {
  const fills = account.ledger
    .dealsSince(episode.trippedAt - 2 * SECOND_MS)
    .flatMap((deal) =>
      deal.kind === 'trade' && deal.entry !== 'in' && deal.positionId === step.positionId ? [deal] : [],
    );
  if (fills.length === 0) return;
  step.price = fills.at(-1)?.price ?? null;
  step.net = sum(fills.map(dealNet)).toFixed();
}

/** Brings the receipt up to date, ends the episode once it is done, and returns when to look again. */
export function followLiquidation(
  account: Account,
  broker: BrokerState,
  episode: Liquidation,
  closer: Closer,
  now: Instant,
): Instant {
  const { receipt, trippedAt } = episode;
  const shown = (): string =>
    JSON.stringify(receipt.closes.map(({ closedAfterMs, problem, net }) => [closedAfterMs, problem, net]));
  const before = shown();
  const targets = liquidationTargets(episode, broker, now);
  for (const position of targets) {
    if (!receipt.closes.some(({ positionId }) => positionId === position.id))
      receipt.closes.push(stepFor(position, now - trippedAt));
  }
  for (const step of receipt.closes) {
    const position = targets.find(({ id }) => id === step.positionId);
    const attempt = position && closer.attemptAt(position);
    step.attempts = Math.max(step.attempts, attempt?.count ?? 0);
    step.problem = position ? (attempt?.problem ?? step.problem) : null;
    if (position) continue;
    step.closedAfterMs ??= Math.max(now - trippedAt, step.sentAfterMs);
    if (step.net === null) noteFills(account, episode, step);
  }

  const isFlat = targets.length === 0 && Object.keys(account.state.liquidations.cancelling).length === 0;
  if (isFlat) {
    receipt.flatAfterMs = Math.max(
      now - trippedAt,
      ...receipt.closes.map(({ closedAfterMs }) => closedAfterMs ?? 0),
    );
    receipt.balanceAfter = broker.balance;
  }
  const isOver = isFlat || !account.rules.autoProtect;
  if (isOver || shown() !== before) saveLiquidation(account, episode);
  if (isOver) account.state.liquidations.set(null);
  if (isOver || episode.hasToldOfFailure || targets.length === 0) return Infinity;

  const tellAt = trippedAt + TELL_OF_FAILURE_AFTER_MS;
  if (now < tellAt) return tellAt;
  episode.hasToldOfFailure = true;
  account.alert(
    'closeFailing',
    'Positions are still open',
    `The guard keeps trying to close: ${stillOpenText(episode)}. Check MetaTrader now.`,
  );
  return Infinity;
}
