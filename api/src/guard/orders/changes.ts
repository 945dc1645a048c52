import type { PendingOrder, Position } from '@risk-guardian/core/market';
import {
  type Stops,
  type Verdict,
  guardUnavailable,
  judgeEdit,
  judgeStops,
  widensStop,
} from '@risk-guardian/core/orders';
import type { Decimal } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { TradeCommand } from '../../bridge/bridge';
import type { Account } from '../account/account';
import { orderContext, quoteSymbol } from './context';
import { whatIsOpen } from './exits';
import { isVerdict, linkForExit, placed, verdictOf } from './outcomes';
import { logIfBlocked, orderText } from './requests';

/** Undefined leaves a level as it is; null removes it. */
export type StopsChange = Partial<Stops>;

function find<Holding extends Position | PendingOrder>(
  among: readonly Holding[],
  id: string,
  what: string,
): Holding {
  const holding = among.find((held) => held.id === id);
  if (!holding) throw new RequestError('notFound', `That ${what} is no longer at the broker.`);
  return holding;
}

function changed({ sl, tp }: Stops, change: StopsChange): Stops {
  return { sl: change.sl === undefined ? sl : change.sl, tp: change.tp === undefined ? tp : change.tp };
}

async function sendChange(
  account: Account,
  holding: Position | PendingOrder,
  levels: Stops & { price?: Decimal },
  command: TradeCommand,
  verdict: Verdict,
): Promise<Verdict> {
  const link = linkForExit(account);
  if (isVerdict(link)) return link;
  // A tighter stop passes even where it is outside the rules, and must not count as having met them.
  const wasJudged =
    verdict.result === 'allowed' && !verdict.warnings.some(({ code }) => code === 'stopOutsideRules');
  if (wasJudged) account.state.conduct.approve(holding.id, levels);
  const takeBack = account.amendments.add(holding.id, holding, levels, account.now());
  const outcome = await link.send(command);
  if (outcome.status === 'refused') takeBack();
  return verdictOf(outcome, { ...verdict, result: 'placed', message: 'The change was made.' });
}

async function refuse(account: Account, what: string, verdict: Verdict): Promise<Verdict> {
  logIfBlocked(account, what, verdict);
  await account.recorder.flush();
  return verdict;
}

const NOT_READ_YET = guardUnavailable(
  'the account has not been read since the server started. Use MetaTrader.',
);

/** A tighter stop and any target go out even when they cannot be checked; a wider stop is judged. */
export async function moveStops(account: Account, positionId: string, change: StopsChange): Promise<Verdict> {
  // The broker takes stop and target together, so an old reading of the one left alone would undo a later change to it.
  const { open } =
    account.isLive || !account.link ? { open: account.broker } : await whatIsOpen(account, account.link);
  if (!open) return NOT_READ_YET;
  const held = find(open.positions, positionId, 'position');
  const position = account.amendments.applied(held, account.now());
  const stops = changed(position, change);
  const context = orderContext(account, position.symbol);
  let verdict = placed('');
  if (!isVerdict(context)) verdict = judgeStops(position, stops, context);
  else if (widensStop(position.side, position.sl, stops.sl)) verdict = context;

  const what =
    stops.sl === null
      ? `Removing the stop on ${position.symbol}`
      : `Moving the stop on ${position.symbol} to ${stops.sl}`;
  if (verdict.result === 'refused') return refuse(account, what, verdict);
  return sendChange(account, held, stops, { type: 'modifyPosition', positionId, ...stops }, verdict);
}

export async function editOrder(
  account: Account,
  orderId: string,
  change: StopsChange & { price?: Decimal },
): Promise<Verdict> {
  await quoteSymbol(account, null);
  if (!account.broker) return NOT_READ_YET;
  const held = find(account.broker.orders, orderId, 'order');
  const pending = account.amendments.applied(held, account.now());
  const levels = { ...changed(pending, change), price: change.price ?? pending.price };
  const verdict = judgeEdit(pending, levels, orderContext(account, pending.symbol, orderId));
  if (verdict.result === 'refused')
    return refuse(account, `Changing an order to ${orderText({ ...pending, ...levels })}`, verdict);
  return sendChange(account, held, levels, { type: 'modifyOrder', orderId, ...levels }, verdict);
}
