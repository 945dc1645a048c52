import type { Position } from '@risk-guardian/core/market';
import { type Big, type Decimal, ZERO, big, greatest, least } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { entryKey } from '../state/conduct';

/** Pending orders and orders in flight each hold one of the day's trades, until they are filled and count as one. */
export function slotsHeld(account: Account, exceptOrderId?: string): number {
  const { broker, state } = account;
  const working =
    broker?.orders.filter(({ id }) => id !== exceptOrderId && !state.conduct.isJudged(entryKey(id))) ?? [];
  return working.length + state.intents.entries.filter(({ filled }) => filled === '0').length;
}

/** What a position will hold once the exits in flight are through. */
export function volumeAfterExits({ state }: Account, { id, volume }: Position): Big {
  return state.intents.all.reduce(
    (left, intent) =>
      intent.kind === 'exit' && intent.positionId === id ? least(left, big(intent.volumeAfter)) : left,
    big(volume),
  );
}

/** On a netting account, the position that a symbol's orders add to or reduce, less exits in flight. */
export function nettedPosition(account: Account, symbol: string): Position | null {
  const { broker, state } = account;
  const position = broker?.isNetting ? broker.positions.find((held) => held.symbol === symbol) : undefined;
  if (!position) return null;
  // A reversal in flight takes it all: a close sent behind it would reduce the opposite position.
  const left = state.intents.entries.reduce(
    (volume, { request }) =>
      request.symbol === symbol && request.type === 'market' && request.side !== position.side
        ? volume.minus(request.volume)
        : volume,
    volumeAfterExits(account, position),
  );
  return { ...position, volume: greatest(ZERO, left).toFixed() };
}

/** What positions and market orders in flight tie up. Credit backs margin, though it is no part of our equity. */
export function usedMargin({ state, prices }: Account, broker: BrokerState): Decimal | undefined {
  if (broker.usedMargin === undefined) return undefined;
  let used = big(broker.usedMargin).minus(big(broker.credit));
  for (const { request, filled } of state.intents.entries) {
    const perLot = request.type === 'market' && prices.latest(request.symbol)?.marginPerLot;
    if (perLot) used = used.plus(big(request.volume).minus(filled).times(perLot));
  }
  return used.toFixed();
}
