import { HOUR_MS, MINUTE_MS, SECOND_MS, countText } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

function lengthText(ms: number): string {
  if (ms < 2 * MINUTE_MS) return countText(Math.round(ms / SECOND_MS), 'second');
  return ms < 2 * HOUR_MS
    ? countText(Math.round(ms / MINUTE_MS), 'minute')
    : countText(Math.round(ms / HOUR_MS), 'hour');
}

/** After an outage with positions open, says how long nothing was watched. Call it before the stops are looked at again. */
export function tellOfOutage(account: Account): void {
  const { ledger, state, broker, lastGap } = account;
  if (!lastGap?.until) return;
  const { from, until } = lastGap;
  const held = new Map((broker?.positions ?? []).map((position) => [position.id, position]));
  const trades = [...ledger.closedSince(from), ...ledger.openTrades].filter(({ openAt }) => openAt <= until);
  if (trades.length === 0) return;

  const stopless = trades.filter(({ positionIds, sl }) => {
    const seen = positionIds
      .flatMap((id) => [state.stops.all[id], held.get(id)])
      .filter((one) => one !== undefined);
    return seen.length > 0 ? seen.some((one) => one.sl === null) : sl === null;
  });
  const names = stopless.map(({ side, volume, symbol }) => `${side} ${volume} ${symbol}`).join('; ');
  const stops = names
    ? `These had no stop at the broker: ${names}. The guard cannot know how low your equity went, so check your firm’s dashboard.`
    : 'Every position had a stop at the broker.';
  account.alert(
    'outage',
    'Your account was not watched',
    `For ${lengthText(until - from)} nothing watched your open positions. ${stops}`,
  );
}
