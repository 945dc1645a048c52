import { type Idea, exposureIn, hasCap } from '@risk-guardian/core/caps';
import type { SymbolSpec } from '@risk-guardian/core/market';
import {
  MONITOR_ONLY,
  type OrderContext,
  type Verdict,
  guardUnavailable,
  invalid,
} from '@risk-guardian/core/orders';
import { targetMargin } from '@risk-guardian/core/progress';
import { type Decimal, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { challengeNow, phaseProfit } from '../account/progress';
import { coolOffTriggers } from './cool-off';
import { ideasNow } from './ideas';
import { nettedPosition, slotsHeld, usedMargin } from './in-flight';
import { type OpenBook, type OpenRisk, commissionPerLot, openBook, riskOfBook, stakesOf } from './open-risk';
import { timingContext } from './timing';

function targetBalance(account: Account, { balance }: BrokerState): Decimal | undefined {
  const { phaseTarget } = account.rules;
  // Days are counted only once the target is met, which spares nearly every order that work.
  const mayLose =
    phaseTarget !== null && phaseProfit(account)?.gte(phaseTarget) && targetMargin(challengeNow(account));
  return mayLose ? big(balance).minus(mayLose).toFixed() : undefined;
}

/** What is judged against, for one symbol, given what is open. `ideas` is null while no cap is on. */
export function contextFor(
  account: Account,
  broker: BrokerState,
  symbol: SymbolSpec,
  { book, risk, ideas }: { book: OpenBook; risk: OpenRisk; ideas: readonly Idea[] | null },
  exceptOrderId?: string,
): OrderContext {
  const { prices, ledger, today, services } = account;
  const now = account.now();

  const slots = {
    trades: ledger.countEntries(today.startsAt),
    held: slotsHeld(account, exceptOrderId),
  };
  const timing = timingContext(account, symbol.name, now, slots.trades + slots.held);
  const { tickValue, isTickValueDerived } = prices.tickValue(symbol);

  return {
    now,
    rules: timing.rules,
    lockouts: timing.lockouts,
    resetsAt: timing.resetsAt,
    sessionOpensAt: timing.sessionOpensAt,
    news: timing.news,
    hasPassed: timing.hasPassed,
    slotsUsed: timing.slotsUsed,
    slotsPending: slots.held,
    isCalendarKnown: services.calendar.isKnownAt(now),
    coolOffTriggers: coolOffTriggers(account, symbol.name, now, ledger.entries),
    mode: broker.mode,
    currency: broker.currency,
    symbol,
    quote: prices.live(symbol.name, now),
    tickValue,
    isTickValueDerived,
    commissionPerLot: commissionPerLot(account, symbol.name),
    equity: book.equity,
    equityAtStops: risk.equityAtStops.toFixed(),
    hasPositionWithoutStop: risk.hasPositionWithoutStop,
    limits: account.limits,
    usedMargin: usedMargin(account, broker),
    exposure: ideas ? exposureIn(symbol.name, stakesOf(account, book, ideas, risk), ideas) : undefined,
    targetBalance: targetBalance(account, broker),
    netted: nettedPosition(account, symbol.name),
    nettedOrders: risk.netted && (risk.netted.get(symbol.name) ?? []),
  };
}

/** What an order in `symbol` is judged against, or the refusal that any order would get. */
export function orderContext(
  account: Account,
  symbol: string,
  exceptOrderId?: string,
): OrderContext | Verdict {
  const { broker } = account;
  const unless = (refusal: Verdict): Verdict => (broker?.mode === 'monitor' ? MONITOR_ONLY : refusal);
  if (!broker || !account.isLive || !account.baseline)
    return unless(guardUnavailable('the link to your broker is down. Nothing was sent.'));
  if (!broker.unexplained.isZero() || Number(broker.equity) === 0)
    return unless(guardUnavailable('the account is being read again. Try once more.'));
  const spec = account.prices.symbols.get(symbol);
  if (!spec) return unless(invalid(`Your broker has no symbol named ${symbol}.`));
  const book = openBook(account, broker, exceptOrderId);
  const risk = riskOfBook(account, book);
  if (risk.unpriced)
    return unless(
      guardUnavailable(`there is no price for ${risk.unpriced}, so your open risk cannot be counted.`),
    );
  const ideas = hasCap(account.rules) ? ideasNow(account, broker) : null;
  return contextFor(account, broker, spec, { book, risk, ideas }, exceptOrderId);
}

/** Has the link quote the symbol, and returns something to wait for if its first quote or its margin is still to come. */
export function quoteSymbol(account: Account, symbol: string | null): Promise<unknown> | null {
  const { link, broker, watchlist, prices } = account;
  if (!link || !broker || !account.isLive) return null;
  const isListed = symbol !== null && prices.symbols.has(symbol);
  if (isListed) watchlist.view(symbol);
  const quoted = watchlist.update(link, broker.positions, broker.orders);
  const margin = isListed && link.loadMargin?.(symbol);
  return margin ? Promise.all([quoted, margin]) : quoted;
}
