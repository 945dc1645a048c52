import { type Idea, hasCap } from '@risk-guardian/core/caps';
import type { Position } from '@risk-guardian/core/market';
import { type Refusal, outsideRefusal, widensStop } from '@risk-guardian/core/orders';
import { type Instant, countWhile, sum } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { contextFor } from '../orders/context';
import { ideasUnder } from '../orders/ideas';
import { type OpenBook, riskOfBook } from '../orders/open-risk';
import type { ActTerms, OutsideAct } from '../state/conduct';
import { reportRuleBreak } from './rule-breaks';
import { cameBefore, positionsByTicket } from './tickets';

/** Each values the whole account, so a burst of them is spread out so as to hold up no other account. */
const JUDGED_AT_ONCE = 2;

type Open = ReadonlyMap<string, Position>;

/** What was at risk before the act and still is, without the position that is being judged. */
function bookBefore({ prices }: Account, broker: BrokerState, open: Open, act: OutsideAct): OpenBook {
  const positions = [...open].flatMap(([ticket, position]): Position[] => {
    if (ticket !== act.ticket) return cameBefore(position.openAt, ticket, act) ? [position] : [];
    return act.heldBefore && position.side === act.position.side ? [{ ...position, ...act.heldBefore }] : [];
  });
  const { balance } = act.before;
  return {
    isNetting: broker.isNetting,
    balance,
    equity: sum([balance, ...positions.map((position) => prices.mark(position).profit)]).toFixed(),
    positions,
    orders: broker.orders.filter(({ placedAt, id }) => cameBefore(placedAt, id, act)),
    inFlight: [],
  };
}

function ideasBefore(
  account: Account,
  open: Open,
  book: OpenBook,
  act: OutsideAct,
  { rules }: ActTerms,
): Idea[] {
  const own = act.kind === 'widened' ? open.get(act.ticket) : undefined;
  const closed = account.ledger.closedTrades();
  const [earlier, notLater] = [act.at - 1, act.at].map((at) =>
    countWhile(closed, ({ closeAt }) => (closeAt ?? Infinity) <= at),
  );
  const together = closed.slice(earlier, notLater).filter(({ ticket }) => cameBefore(act.at, ticket, act));
  return ideasUnder(account, rules, {
    positions: own ? [...book.positions, own] : book.positions,
    closedTrades: closed.slice(0, earlier).concat(together),
    now: act.at,
  });
}

/** The stop is back where it was or, on a netting account, came with an order of ours. */
function isExcused({ state, ledger }: Account, { ticket, position, widenedFrom }: OutsideAct): boolean {
  if (!widenedFrom) return false;
  if (!widensStop(position.side, widenedFrom.sl, position.sl)) return true;
  const trade = widenedFrom.hasGrown ? ledger.tradeOf(ticket) : undefined;
  const ownFill =
    trade &&
    ledger
      .dealsOf(trade)
      .findLast(({ orderId, entry }) => entry === 'in' && state.intents.isOwnOrder(orderId));
  // Some brokers leave the stop out of a deal.
  return ownFill !== undefined && Number(ownFill.sl ?? position.sl) === Number(position.sl);
}

function refusalOf(account: Account, broker: BrokerState, open: Open, act: OutsideAct): Refusal | null {
  const spec = account.prices.symbols.get(act.position.symbol);
  const terms = account.state.conduct.termsOf(act);
  if (!spec || !terms || isExcused(account, act)) return null;
  const { limits, rules } = terms;
  const book = bookBefore(account, broker, open, act);
  const ideas = hasCap(rules) ? ideasBefore(account, open, book, act, terms) : null;
  const context = contextFor(account, broker, spec, { book, risk: riskOfBook(account, book), ideas });
  return outsideRefusal(act.kind, act.position, {
    ...context,
    now: act.at,
    equity: act.before.equity,
    limits,
    rules: { ...context.rules, ...rules },
  });
}

function actText({ kind, position: { side, volume, symbol, sl } }: OutsideAct): string {
  const position = `${side} of ${volume} ${symbol}`;
  if (kind === 'opened')
    return `A ${position} was opened outside the app${sl === null ? ', with no stop' : ''}.`;
  return `The stop on your ${position} was ${sl === null ? 'removed' : `moved to ${sl}`} outside the app.`;
}

function reportOnce(account: Account, act: OutsideAct, refusal: Refusal): void {
  const { ledger } = account;
  const { conduct } = account.state;
  const tradeIdOf = ({ ticket }: { ticket: string }): string => ledger.tradeOf(ticket)?.id ?? ticket;
  if (conduct.hasBrokenRule(tradeIdOf(act), refusal.reason)) return;
  const stillNeeded = new Set([...ledger.openTrades, ...conduct.outsideActs].map(tradeIdOf));
  conduct.noteBrokenRule(tradeIdOf(act), refusal.reason, stillNeeded);
  reportRuleBreak(account, actText(act), refusal, null);
}

/** Judges the acts whose time is up by steps 7, 9, 10 and 11, and returns when the next is due. */
export function judgeDueActs(account: Account, broker: BrokerState, now: Instant): Instant {
  const { conduct } = account.state;
  const due = conduct.outsideActs.filter((act) => act.dueAt <= now).slice(0, JUDGED_AT_ONCE);
  if (due.length > 0) {
    const open = positionsByTicket(account, broker);
    const refusals = due.map((act) => ({ act, refusal: refusalOf(account, broker, open, act) }));
    conduct.setOutsideActs(conduct.outsideActs.filter((act) => !due.includes(act)));
    for (const { act, refusal } of refusals) if (refusal) reportOnce(account, act, refusal);
  }
  return conduct.outsideActs.reduce((next, act) => Math.min(next, act.dueAt), Infinity);
}
