import { randomUUID } from 'node:crypto';
import {
  type Order,
  type OrderContext,
  type Verdict,
  guardUnavailable,
  isBlock,
  isNettingExit,
  judgeOrder,
} from '@risk-guardian/core/orders';
import { HOUR_MS, SECOND_MS, big } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { coachEntry } from './cool-off';
import { hasLockout } from '../limits/lockouts';
import type { EntryIntent } from '../state/intents';
import { isVerdict, nettedPosition, orderContext, quoteSymbol } from './context';
import { type Desk, answerIntent, earlierVerdict, once } from './desk';
import { earlierExit, sendClose } from './exits';
import { closeIntent, openIntent, recordVerdict } from './intents';

/** An order that could not be stored by then was judged at prices too old to send it on. */
const LATEST_SEND_MS = 2 * SECOND_MS;

export function describeOrder({ side, type, volume, symbol, price }: Order): string {
  return `${side === 'buy' ? 'Buy' : 'Sell'} ${volume} ${symbol}${type === 'market' ? '' : ` ${type} at ${price}`}`;
}

export function logIfBlocked(account: Account, what: string, verdict: Verdict, order?: Order): void {
  if (!isBlock(verdict.reason)) return;
  const { maxAllowedVolume, until } = verdict;
  account.log('blocked', verdict.reason, `${what} was refused. ${verdict.message}`, {
    order,
    maxAllowedVolume,
    until,
  });
}

export function isExitOrder(account: Account, order: Order): boolean {
  return isNettingExit(order, nettedPosition(account, order.symbol));
}

export async function previewOrder({ account }: Desk, order: Order): Promise<Verdict> {
  await quoteSymbol(account, order.symbol);
  const context = orderContext(account, order.symbol);
  return isVerdict(context) ? context : judgeOrder(order, context);
}

/** The coach sees each valid entry first, since the order that starts a cool-off is itself refused. */
function judgeWithCoach({ account, reconcile }: Desk, order: Order, context: OrderContext): Verdict {
  const verdict = judgeOrder(order, context);
  const isValid = verdict.reason === null || isBlock(verdict.reason);
  if (!isValid || !context.rules.armed) return verdict;
  const attempt = { symbol: order.symbol, volume: order.volume, at: context.now };
  if (!coachEntry(account, attempt, account.ledger.entriesSince(context.now - HOUR_MS))) return verdict;
  reconcile();
  return judgeOrder(order, { ...context, lockouts: [...account.state.lockouts.all] });
}

function intentFor(id: string, order: Order, verdict: Verdict, context: OrderContext): EntryIntent {
  return {
    kind: 'entry',
    id,
    request: order,
    sentAt: context.now,
    reply: 'awaited',
    placed: { ...verdict, result: 'placed', message: `${describeOrder(order)} was placed.` },
    clientId: randomUUID().replaceAll('-', '').slice(-16),
    orderId: null,
    costPerLot: verdict.risk
      ? big(verdict.risk.amount).dividedBy(order.volume).plus(context.commissionPerLot).toFixed()
      : null,
    filled: '0',
  };
}

/** What can have changed while the intent was being written. */
function reasonToHoldBack(account: Account, intent: EntryIntent, isStored: boolean): string | null {
  if (!isStored) return 'the order could not be recorded';
  if (!account.isLive) return 'the link to your broker went down';
  if (account.now() - intent.sentAt > LATEST_SEND_MS) return 'the server was too slow';
  const isLockedOut =
    account.rules.armed && hasLockout(account, 'dailyLoss', 'drawdown', 'cooldown', 'coolOff', 'green');
  return isLockedOut ? 'a lockout has just begun' : null;
}

async function sendEntry(desk: Desk, intent: EntryIntent): Promise<Verdict> {
  const { account } = desk;
  openIntent(account, intent);
  const heldBack = reasonToHoldBack(account, intent, await account.recorder.flush());
  if (heldBack || !account.link) {
    const verdict = guardUnavailable(`${heldBack}. Nothing was sent.`);
    closeIntent(account, intent, verdict);
    return verdict;
  }
  const { symbol, side, type, volume, price = null, sl = null, tp = null } = intent.request;
  const levels = { price: type === 'market' ? null : price, sl, tp };
  const outcome = await account.link.send({
    type: 'open',
    clientId: intent.clientId,
    symbol,
    side,
    orderType: type,
    volume,
    ...levels,
  });
  return answerIntent(desk, intent, outcome);
}

function sendIfExit(desk: Desk, id: string, order: Order): Promise<Verdict> | null {
  const position = nettedPosition(desk.account, order.symbol);
  return position && isNettingExit(order, position) ? sendClose(desk, position.id, order.volume, id) : null;
}

async function judgeAndSend(desk: Desk, id: string, order: Order): Promise<Verdict> {
  const { account } = desk;
  // From here to the intent nothing is awaited, which is what makes one account's orders take turns.
  const context = orderContext(account, order.symbol);
  const verdict = isVerdict(context) ? context : judgeWithCoach(desk, order, context);
  if (!isVerdict(context) && verdict.result === 'allowed')
    return sendEntry(desk, intentFor(id, order, verdict, context));
  logIfBlocked(account, describeOrder(order), verdict, order);
  recordVerdict(account, { id, sentAt: account.now(), request: order }, verdict);
  return verdict;
}

/** Judges an order and sends it if it passes. An id sent again gets that order's outcome, and is never a second order. */
export function placeOrder(desk: Desk, id: string, order: Order): Promise<Verdict> {
  const { account } = desk;
  return once(desk, id, async () => {
    if (isExitOrder(account, order)) {
      const answer = (await earlierExit(account, id)) ?? sendIfExit(desk, id, order);
      if (answer) return answer;
    }
    const earlier = await earlierVerdict(account, id).catch(() => {
      throw new RequestError(
        'unavailable',
        'Guard unavailable: its records cannot be read just now. Nothing new was sent.',
      );
    });
    if (earlier) return earlier;
    await quoteSymbol(account, order.symbol);
    const verdict = await (sendIfExit(desk, id, order) ?? judgeAndSend(desk, id, order));
    await account.recorder.flush();
    return verdict;
  });
}
