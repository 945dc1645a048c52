import { randomUUID } from 'node:crypto';
import {
  type Order,
  type OrderContext,
  type OrderRequest,
  type Verdict,
  coolOffTriggeredBy,
  guardUnavailable,
  isNettingExit,
  judgeOrder,
  orderAt,
  plainVerdict,
  refused,
  timingRefusal,
  wasJudgedByRules,
} from '@risk-guardian/core/orders';
import { type Instant, SECOND_MS, big } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { TradeCommand } from '../../bridge/bridge';
import type { Account } from '../account/account';
import type { EntryIntent } from '../state/intents';
import { orderContext, quoteSymbol } from './context';
import { startCoolOff } from './cool-off';
import { earlierExit, sendClose } from './exits';
import { nettedPosition } from './in-flight';
import { closeIntent, openIntent, takeReply } from './intents';
import { isVerdict } from './outcomes';
import {
  type OrderDependencies,
  earlierVerdict,
  logIfBlocked,
  once,
  orderText,
  recordVerdict,
} from './requests';
import { timingContext } from './timing';

/** An order that could not be stored by then was judged at prices too old to send it on. */
const LATEST_SEND_MS = 2 * SECOND_MS;

const EXPIRED = plainVerdict(
  'refused',
  'expired',
  'This order is too old to be sent now. Check your positions, and place it again if you still want it.',
);

export type Placement = OrderRequest & { expiresAt?: Instant | undefined };

/** An order's whole path. An id sent again gets that order's outcome, and is never a second order. */
export function placeOrder(
  dependencies: OrderDependencies,
  id: string,
  { expiresAt = Infinity, ...request }: Placement,
): Promise<Verdict> {
  const { account, reconcile } = dependencies;
  return once(dependencies, id, async () => {
    // A way out waits neither for a slow database nor for a quote, unless its position goes meanwhile.
    const wasExit = isExitOrder(account, request);
    let earlier = wasExit ? await earlierExit(account, id) : null;
    if (!earlier && !(wasExit && isExitOrder(account, request))) {
      earlier = await earlierEntry(account, id);
      if (!earlier) await quoteSymbol(account, request.symbol);
    }
    if (earlier) return earlier;

    // From here until the intent is open nothing is awaited, which is what makes one account's orders take turns.
    if (account.now() > expiresAt) return EXPIRED;
    const netted = nettedPosition(account, request.symbol);
    if (netted && isNettingExit(request, netted))
      return sendClose(dependencies, netted.id, request.volume, id);
    const context = orderContext(account, request.symbol);
    if (isVerdict(context)) return refuse(account, id, orderAt(request, null), context);
    const order = orderAt(request, context.quote);
    const verdict = judgeWithCoach(dependencies, order, context);
    if (verdict.result !== 'allowed') return refuse(account, id, order, verdict);
    const intent = intentFor(id, order, verdict, context);
    openIntent(account, intent);

    // It is stored before it is sent, so that a crash can never lead to sending it twice.
    const isStored = await account.recorder.flush();
    const heldBack = refusalAfterStoring(account, intent, isStored);
    const answer =
      heldBack || !account.link
        ? closeIntent(account, intent, heldBack ?? LINK_WENT_DOWN)
        : takeReply(account, intent, await account.link.send(commandFor(intent)));
    reconcile();
    await account.recorder.flush();
    return answer;
  });
}

/** The verdict that sending would give. It starts and logs nothing. */
export async function previewOrder(
  account: Account,
  { expiresAt: _, ...request }: Placement,
): Promise<Verdict> {
  await quoteSymbol(account, request.symbol);
  const context = orderContext(account, request.symbol);
  return isVerdict(context) ? context : judgeOrder(orderAt(request, context.quote), context);
}

export function isExitOrder(account: Account, order: Order): boolean {
  return isNettingExit(order, nettedPosition(account, order.symbol));
}

function earlierEntry(account: Account, id: string): Promise<Verdict | null> {
  return earlierVerdict(account, id).catch(() => {
    throw new RequestError(
      'unavailable',
      'Guard unavailable: its records cannot be read just now. Nothing new was sent.',
    );
  });
}

/** The coach sees each valid entry, also in a lockout. The order that starts a cool-off is refused by it. */
function judgeWithCoach(
  { account, reconcile }: OrderDependencies,
  order: Order,
  context: OrderContext,
): Verdict {
  const verdict = judgeOrder(order, context);
  const trigger = wasJudgedByRules(verdict) && coolOffTriggeredBy(order.volume, context);
  if (!trigger) return verdict;
  startCoolOff(account, trigger, order.volume, context.now);
  reconcile();
  const lockedOut = judgeOrder(order, { ...context, lockouts: [...account.state.lockouts.all] });
  return { ...lockedOut, message: `${lockedOut.message} ${trigger.message}` };
}

async function refuse(account: Account, id: string, order: Order, verdict: Verdict): Promise<Verdict> {
  logIfBlocked(account, orderText(order), verdict, order);
  recordVerdict(account, { id, sentAt: account.now(), request: order }, verdict);
  await account.recorder.flush();
  return verdict;
}

function intentFor(id: string, asked: Order, verdict: Verdict, context: OrderContext): EntryIntent {
  const { volume = asked.volume, risk } = verdict;
  const isCut = big(volume).lt(asked.volume);
  const request = isCut ? { ...asked, volume } : asked;
  const cut = isCut ? ` It was cut from ${asked.volume} to the largest size allowed.` : '';
  return {
    kind: 'entry',
    id,
    request,
    sentAt: context.now,
    reply: 'awaited',
    placed: { ...verdict, result: 'placed', message: `${orderText(request)} was placed.${cut}` },
    clientId: randomUUID().replaceAll('-', '').slice(-16),
    orderId: null,
    costPerLot: risk ? big(risk.amount).dividedBy(volume).plus(context.commissionPerLot).toFixed() : null,
    filled: '0',
  };
}

const notSent = (cause: string): Verdict => guardUnavailable(`${cause}. Nothing was sent.`);
const LINK_WENT_DOWN = notSent('the link to your broker went down');

/** What can have changed while the intent was being written. None of it is the trader's doing, so none is logged as a block. */
function refusalAfterStoring(
  account: Account,
  { request, sentAt }: EntryIntent,
  isStored: boolean,
): Verdict | null {
  if (!isStored) return notSent('the order could not be recorded');
  if (!account.isLive) return LINK_WENT_DOWN;
  const now = account.now();
  if (now - sentAt > LATEST_SEND_MS) return notSent('the server was too slow');
  // The intent holds its slot already, so none is counted here.
  const refusal = account.rules.armed && timingRefusal(timingContext(account, request.symbol, now, 0));
  return refusal ? refused(refusal) : null;
}

function commandFor({ request, clientId }: EntryIntent): TradeCommand {
  const { symbol, side, type, volume, price = null, sl = null, tp = null } = request;
  return {
    type: 'open',
    clientId,
    symbol,
    side,
    orderType: type,
    volume,
    price: type === 'market' ? null : price,
    sl,
    tp,
  };
}
