import { LIMIT_NAMES } from '@risk-guardian/core/limits';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { closeParts, widensStop } from '@risk-guardian/core/orders';
import type { MoveStop } from '@risk-guardian/core/policies';
import type { Account } from '../account/account';
import type { Job } from './retry-queue';

/** What is left after a partial fill is a new job, to be sent at once. */
export const closeKey = ({ id, volume }: Position): string => `close ${id} ${volume}`;
const cancelKey = (orderId: string): string => `cancel ${orderId}`;

/** The share of its nearest limit that the account has used. */
function urgencyOf({ limits, broker }: Account): number {
  const shares = LIMIT_NAMES.map((name) => {
    const limit = limits[name];
    return limit ? 1 - (Number(broker?.equity) - Number(limit.floor)) / Number(limit.amount) : 0;
  });
  return Math.max(...shares);
}

/** Closing twice does no harm, so the parts of a large position go out together. */
export function closeJob(account: Account, position: Position): Job {
  const send: Job['send'] = () => {
    const spec = account.prices.symbols.get(position.symbol);
    const parts =
      spec && Number(position.volume) > Number(spec.maxVolume) ? closeParts(position.volume, spec) : [null];
    const urgency = urgencyOf(account);
    return parts.map((volume) =>
      account.link?.send({ type: 'close', positionId: position.id, volume, urgency }),
    )[0];
  };
  return { key: closeKey(position), symbol: position.symbol, send };
}

export function cancelJob(account: Account, { id, symbol }: PendingOrder): Job {
  return { key: cancelKey(id), symbol, send: () => account.link?.send({ type: 'cancel', orderId: id }) };
}

export function stopJob(account: Account, position: Position, { to, reason }: MoveStop): Job {
  const { state, amendments, today } = account;
  const send: Job['send'] = () => {
    // A change that the trader has just sent must be neither undone nor widened.
    const { sl, tp } = amendments.applied(position, account.now());
    if (!account.link || widensStop(position.side, sl, to)) return undefined;
    const takeBack = amendments.add(position.id, position, { sl: to, tp }, account.now());
    state.stops.request(position.id, { sl: to, reason });
    state.requests.count(today.startsAt, 'stops');
    return account.link
      .send({ type: 'modifyPosition', positionId: position.id, sl: to, tp })
      .then((outcome) => {
        if (outcome.status === 'refused') takeBack();
        return outcome;
      });
  };
  return { key: `stop ${position.id} ${position.sl}`, symbol: position.symbol, send };
}
