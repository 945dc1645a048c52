import { isDeepStrictEqual } from 'node:util';
import type { Position } from '@risk-guardian/core/market';
import { type Close, type Situation, heldByNewsUntil } from '@risk-guardian/core/policies';
import { type Instant, SECOND_MS, big, countText, greatest } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import type { Liquidation, Step } from '../state/liquidations';
import { pendingOrderText } from './cancellations';
import { closeKey } from './jobs';
import { positionFinder } from './lineage';
import { balanceBeforeCloses, closingDeals, outcomeOf, saveReceipt, stepFor } from './receipt';
import type { RetryQueue } from './retry-queue';

const TELL_OF_FAILURE_AFTER_MS = 5 * SECOND_MS;
/** How long a receipt waits for the deals of positions that are gone. */
const DEAL_PATIENCE_MS = 10 * SECOND_MS;
/** MT4 stamps deals to the second, and no two clocks agree. */
const CLOCK_SLACK_MS = 60 * SECOND_MS;

const isOpen = ({ closedAfterMs, isLeft }: Step): boolean => closedAfterMs === null && !isLeft;

function takesIn({ until }: Liquidation, { openAt }: Position, now: Instant): boolean {
  return until !== null && (now < until || openAt < until);
}

export function positionsBeingClosed(
  account: Account,
  { positions, now }: Pick<Situation, 'positions' | 'now'>,
): Set<string> {
  const { all } = account.state.liquidations;
  if (all.length === 0) return new Set();
  const find = positionFinder(account, positions);
  const named = all.flatMap(({ receipt }) =>
    receipt.closes.filter(isOpen).flatMap((step) => find(step.positionId, step) ?? []),
  );
  const takenIn = positions.filter((position) => all.some((one) => takesIn(one, position, now)));
  return new Set([...named, ...takenIn].map(({ id }) => id));
}

/** Records an auto-close whose first closes have just gone out. */
export function beginLiquidation(
  account: Account,
  close: Close,
  positions: readonly Position[],
  situation: Situation,
  sentAfterMs: number,
): void {
  const { reason, why, isAtLine, endsDay, endsDayAt } = close;
  const liquidation: Liquidation = {
    serial: account.state.eventIds.take(),
    cause: reason,
    message: why,
    trippedAt: situation.now,
    until: endsDay ? account.today.resetsAt : null,
    isAtLine,
    hasToldOfFailure: false,
    receipt: {
      line: endsDayAt?.line ?? null,
      floor: endsDayAt && endsDayAt.name !== 'ownDaily' ? endsDayAt.floor : null,
      equity: situation.equity?.toFixed() ?? account.broker?.equity ?? situation.balance,
      closes: positions.map((position) => stepFor(position, sentAfterMs)),
      cancelledOrders: 0,
      flatAfterMs: null,
      gaveUpAfterMs: null,
      balanceBefore: null,
      balanceAfter: null,
      isFittedStop: false,
    },
  };
  account.state.liquidations.add(liquidation);
  saveReceipt(account, liquidation);
  const what = endsDay ? 'every position' : countText(positions.length, 'position');
  const after = endsDay && account.rules.armed ? '; new trades wait until the reset' : '';
  const title = reason === 'outsideTrade' ? 'A trade is being closed' : 'Auto-protect fired';
  account.alert('autoClose', title, `${why} The guard is closing ${what}${after}.`, endsDay);
}

/** A line reached during an auto-close starts no second one. The running one may then close inside a blackout too. */
export function widenLiquidations(account: Account, { isAtLine, endsDay }: Close): void {
  const { liquidations } = account.state;
  if (!endsDay) return;
  for (const one of liquidations.all) {
    const until = one.until === null ? null : account.today.resetsAt;
    if (until !== one.until || (isAtLine && !one.isAtLine))
      liquidations.update(one.serial, { until, isAtLine: one.isAtLine || isAtLine });
  }
}

/** The pending orders that an auto-close is still waiting to see cancelled. */
function ordersOf(account: Account, { until, cause }: Liquidation): string[] {
  const { cancelling } = account.state.liquidations;
  const isOurs = (id: string): boolean =>
    id in cancelling && (until !== null || cancelling[id]?.reason === cause);
  return (account.broker?.orders ?? []).filter(({ id }) => isOurs(id)).map(pendingOrderText);
}

export function stillOpenText(account: Account, liquidation: Liquidation): string {
  const positions = liquidation.receipt.closes
    .filter(isOpen)
    .map(
      ({ side, volume, symbol, problem }) =>
        `${side} ${volume} ${symbol}${problem ? ` (${problem.replace(/\.$/, '')})` : ''}`,
    );
  return [...positions, ...ordersOf(account, liquidation).map((order) => `the ${order}`)].join('; ');
}

function closedStep(account: Account, { trippedAt }: Liquidation, step: Step, now: Instant): Step {
  const volume = step.wholeVolume ?? step.volume;
  const closedAfterMs = step.closedAfterMs ?? Math.max(now - trippedAt, step.sentAfterMs);
  const trade = account.ledger.tradeOf(step.positionId);
  const deals =
    trade && trade.closeAt !== null ? closingDeals(account, trade, volume, trippedAt - CLOCK_SLACK_MS) : [];
  return {
    ...step,
    volume,
    closedAfterMs,
    problem: null,
    ...(trade && deals.length > 0 && outcomeOf(account, trade, deals)),
  };
}

function openStep(step: Step, position: Position, queue: RetryQueue): Step {
  const attempt = queue.attemptFor(closeKey(position));
  const [attempts, problem] = [
    Math.max(step.attempts, attempt?.count ?? 0),
    attempt?.problem ?? step.problem,
  ];
  if (
    position.volume === step.volume &&
    position.id === step.positionId &&
    attempts === step.attempts &&
    problem === step.problem
  )
    return step;
  const wholeVolume = greatest(big(step.wholeVolume ?? step.volume), big(position.volume)).toFixed();
  return { ...step, positionId: position.id, volume: position.volume, wholeVolume, attempts, problem };
}

/** Whether the guard must stop trying: it has been switched off, or closing now may itself be the breach. */
function mustLeave(situation: Situation, { cause, isAtLine }: Liquidation, symbol: string): boolean {
  const { rules, canClose } = situation;
  const isOn = cause === 'outsideTrade' || rules.autoProtect;
  return !isOn || !canClose || (!isAtLine && heldByNewsUntil(situation, symbol) !== null);
}

function end(account: Account, liquidation: Liquidation, { balance, now }: Situation): void {
  const { closes } = liquidation.receipt;
  const afterMs = Math.max(
    ...closes.map(({ closedAfterMs }) => closedAfterMs ?? now - liquidation.trippedAt),
  );
  const isFlat = closes.every(({ isLeft }) => !isLeft);
  const ending = isFlat
    ? { flatAfterMs: afterMs, balanceBefore: balanceBeforeCloses(closes, balance), balanceAfter: balance }
    : { gaveUpAfterMs: afterMs };
  saveReceipt(account, { ...liquidation, receipt: { ...liquidation.receipt, ...ending } });
  account.state.liquidations.remove(liquidation.serial);
  if (isFlat && liquidation.hasToldOfFailure) {
    const body = `What the guard could not close at first is now closed. The balance is ${account.money(balance)}.`;
    account.alert('closeCompleted', 'Closed at last', body);
  }
}

/** Ends an auto-close that is done, or tells of one that is stuck. Returns when to look again. */
function conclude(
  account: Account,
  liquidation: Liquidation,
  situation: Situation,
  askForRead: () => void,
): Instant {
  const { receipt, trippedAt, serial, hasToldOfFailure } = liquidation;
  const { now } = situation;
  const askedAfterMs = [
    ...receipt.closes.filter(isOpen).map(({ sentAfterMs }) => sentAfterMs),
    ...ordersOf(account, liquidation).map(() => 0),
  ];
  if (askedAfterMs.length > 0) {
    const firstAskedAt = trippedAt + Math.floor(Math.min(...askedAfterMs));
    const tellAt = hasToldOfFailure ? Infinity : firstAskedAt + TELL_OF_FAILURE_AFTER_MS;
    if (now < tellAt) return tellAt;
    account.state.liquidations.update(serial, { hasToldOfFailure: true });
    const body = `The guard keeps trying to close: ${stillOpenText(account, liquidation)}. Check MetaTrader now.`;
    account.alert('closeFailing', 'Something is still open', body);
    return Infinity;
  }
  const awaited = receipt.closes.flatMap(({ net, closedAfterMs }) =>
    net === null ? (closedAfterMs ?? []) : [],
  );
  const giveUpAt = trippedAt + Math.max(...awaited) + DEAL_PATIENCE_MS;
  if (now < giveUpAt) {
    askForRead();
    return giveUpAt;
  }
  end(account, liquidation, situation);
  return Infinity;
}

/** Brings every receipt up to date, and returns the positions still to be closed. */
export function followLiquidations(
  account: Account,
  situation: Situation,
  queue: RetryQueue,
  askForRead: () => void,
): { positions: Position[]; recheckAt: Instant } {
  const { liquidations } = account.state;
  const { now } = situation;
  const closing = new Set<Position>();
  let recheckAt = Infinity;
  if (liquidations.all.length === 0) return { positions: [], recheckAt };
  const find = positionFinder(account, situation.positions);

  const advanced = liquidations.all.map((one) => {
    const closes = one.receipt.closes.map((step) => {
      const position = isOpen(step) ? find(step.positionId, step) : undefined;
      if (!position) return step.isLeft || step.net !== null ? step : closedStep(account, one, step, now);
      if (mustLeave(situation, one, step.symbol)) return { ...step, isLeft: true };
      closing.add(position);
      return openStep(step, position, queue);
    });
    return { one, closes };
  });
  for (const { one, closes } of advanced) {
    for (const position of situation.positions) {
      if (closing.has(position) || !takesIn(one, position, now) || mustLeave(situation, one, position.symbol))
        continue;
      closing.add(position);
      closes.push(stepFor(position, now - one.trippedAt));
    }
    const liquidation = { ...one, receipt: { ...one.receipt, closes } };
    const changed = closes.filter((step, index) => step !== one.receipt.closes[index]);
    if (changed.length > 0) liquidations.update(one.serial, liquidation);
    // Another refusal in the same words is not worth a write.
    const isWorthSaving = closes.some((step, index) => {
      const before = one.receipt.closes[index];
      return step !== before && !isDeepStrictEqual({ ...step, attempts: 0 }, { ...before, attempts: 0 });
    });
    if (isWorthSaving) saveReceipt(account, liquidation);
    recheckAt = Math.min(recheckAt, conclude(account, liquidation, situation, askForRead));
  }
  return { positions: [...closing], recheckAt };
}
