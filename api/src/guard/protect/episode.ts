import type { LimitName } from '@risk-guardian/core/limits';
import { type Position, dealNet } from '@risk-guardian/core/market';
import { type Big, type Instant, SECOND_MS, sum } from '@risk-guardian/core/values';
import type { CloseStep } from '@risk-guardian/core/wire';
import type { Account, Holdings } from '../account/account';
import type { Episode } from '../records/state';
import type { Closer } from './closer';
import type { Trip } from './lines';

const TELL_OF_FAILURE_AFTER_MS = 5 * SECOND_MS;

export const LIMIT_WORDS: Record<LimitName, string> = { dailyLoss: 'daily loss', drawdown: 'drawdown' };

function explain(account: Account, { cause, limit, isLockoutOnly }: Trip, equity: Big): string {
  if (isLockoutOnly) return 'A position was open during the auto-protect lockout.';
  const line = `${cause === 'resetRisk' ? 'tomorrow’s' : 'the'} auto-protect line of ${account.money(limit.line)}`;
  return `Equity of ${account.money(equity)} reached ${line}; the ${LIMIT_WORDS[limit.name]} floor is ${account.money(limit.floor)}.`;
}

function saveEpisode(account: Account, { serial, cause, message, trippedAt, receipt }: Episode): void {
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
export function beginEpisode(
  account: Account,
  holdings: Holdings,
  trip: Trip,
  equity: Big,
  sentAfterMs: number,
): void {
  const { state } = account;
  const why = explain(account, trip, equity);
  const closes = holdings.positions.map((position) => stepFor(position, sentAfterMs));
  const { line, floor } = trip.limit;
  state.lastEventSerial += 1;
  state.episode = {
    serial: state.lastEventSerial,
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
      balanceAfter: null,
    },
  };
  saveEpisode(account, state.episode);
  account.alert(
    'autoClose',
    'Auto-protect fired',
    `${why} The guard is closing every position; new trades wait until the reset.`,
  );
}

export function episodeTargets(
  { until }: Episode,
  { positions }: Holdings,
  now: Instant,
): readonly Position[] {
  return now < until ? positions : positions.filter(({ openAt }) => openAt < until);
}

export function stillOpenText({ receipt }: Episode): string {
  return receipt.closes
    .filter(({ closedAfterMs }) => closedAfterMs === null)
    .map(
      ({ side, volume, symbol, problem }) => `${side} ${volume} ${symbol}${problem ? ` (${problem})` : ''}`,
    )
    .join('; ');
}

function noteFills(account: Account, episode: Episode, step: CloseStep): void {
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
export function followEpisode(
  account: Account,
  holdings: Holdings,
  episode: Episode,
  closer: Closer,
  now: Instant,
): Instant {
  const { receipt, trippedAt } = episode;
  const shown = (): string =>
    JSON.stringify(receipt.closes.map(({ closedAfterMs, problem, net }) => [closedAfterMs, problem, net]));
  const before = shown();
  const targets = episodeTargets(episode, holdings, now);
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

  const isFlat = targets.length === 0 && Object.keys(account.state.cancelling).length === 0;
  if (isFlat) {
    receipt.flatAfterMs = Math.max(
      now - trippedAt,
      ...receipt.closes.map(({ closedAfterMs }) => closedAfterMs ?? 0),
    );
    receipt.balanceAfter = holdings.balance;
  }
  const isOver = isFlat || !account.rules.autoProtect;
  if (isOver || shown() !== before) saveEpisode(account, episode);
  if (isOver) account.state.episode = null;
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
