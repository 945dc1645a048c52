import type { PendingOrder, Position } from '@risk-guardian/core/market';
import {
  type CloseReason,
  LINE_POLICIES,
  RULE_POLICIES,
  type StopSituation,
  type Terms,
  sparingBlackouts,
} from '@risk-guardian/core/policies';
import { needsFitting } from '@risk-guardian/core/stops';
import { type Decimal, big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { AccountSituation } from './situation';
import { stopContextOf } from './stop-situation';

export interface Foresight {
  closes: { position: Position; reason: CloseReason }[];
  cancels: PendingOrder[];
  stops: { position: Position; sl: Decimal }[];
}

class GraceOver extends AccountSituation {
  override get stops(): StopSituation {
    const context = stopContextOf(this.account, this);
    return { dueAt: needsFitting(context) ? [this.now] : [], unquoted: [], context: () => context };
  }
}

/** What the policies would do now under these terms, were every stop's 30 seconds over. It changes nothing. */
export function foresee(account: Account, terms: Terms): Foresight {
  const { broker } = account;
  if (broker?.mode !== 'trade') return { closes: [], cancels: [], stops: [] };
  const situation = new GraceOver(account, broker, big(broker.equity), terms);
  const actions = [...LINE_POLICIES, ...RULE_POLICIES].flatMap((policy) => policy(situation).actions ?? []);
  const closes = new Map<Position, CloseReason>();
  const cancels = new Set<PendingOrder>();
  const stops = new Map<string, Decimal>();
  for (const action of actions.map((one) => sparingBlackouts(situation, one))) {
    if (action.type === 'moveStop') stops.set(action.positionId, action.to);
    if (action.type === 'cancel') for (const order of action.orders) cancels.add(order);
    if (action.type === 'close')
      for (const position of action.positions) closes.set(position, closes.get(position) ?? action.reason);
  }
  return {
    closes: Array.from(closes, ([position, reason]) => ({ position, reason })),
    cancels: [...cancels],
    stops: situation.positions.flatMap((position) => {
      const sl = stops.get(position.id);
      return sl && !closes.has(position) ? [{ position, sl }] : [];
    }),
  };
}
