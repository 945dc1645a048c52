import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { type Verdict, guardUnavailable } from '@risk-guardian/core/orders';
import { countText } from '@risk-guardian/core/values';
import type { BrokerLink } from '../../bridge/bridge';

import type { Account } from '../account/account';
import { earlierExit, exitIntentFor, isGone, sendExit, whatIsOpen } from './exits';
import { openIntent, takeReply } from './intents';
import { isVerdict, linkForExit, placed, verdictOf } from './outcomes';
import { type OrderDependencies, once, recordVerdict } from './requests';
import { warningsForClosing } from './timing';

const DONE = placed('');

async function close(account: Account, link: BrokerLink, position: Position): Promise<Verdict> {
  const intent = exitIntentFor(account, position, position.volume, null);
  openIntent(account, intent);
  const outcome = await sendExit(account, link, position, position.volume, intent);
  const verdict = takeReply(account, intent, outcome);
  return isGone(outcome) ? DONE : verdict;
}

async function cancel(link: BrokerLink, { id }: PendingOrder): Promise<Verdict> {
  const outcome = await link.send({ type: 'cancel', orderId: id });
  return isGone(outcome) ? DONE : verdictOf(outcome, DONE);
}

const failed = (verdicts: readonly Verdict[]): Verdict[] =>
  verdicts.filter(({ result }) => result !== 'placed');

function summaryOf(closes: readonly Verdict[], cancels: readonly Verdict[], isCurrent: boolean): Verdict {
  const [notClosed, notCancelled] = [failed(closes), failed(cancels)];
  const [failure] = [...notClosed, ...notCancelled];
  if (failure) {
    const left = [
      notClosed.length > 0 && `${notClosed.length} of ${countText(closes.length, 'position')}`,
      notCancelled.length > 0 && `${notCancelled.length} of ${countText(cancels.length, 'pending order')}`,
    ];
    return {
      ...failure,
      message: `${left.filter(Boolean).join(' and ')} may still be open. ${failure.message}`,
    };
  }
  const done = [
    closes.length > 0 &&
      (isCurrent ? 'Every position was closed.' : 'Every position that was last seen was closed.'),
    cancels.length > 0 &&
      `${countText(cancels.length, 'pending order was', 'pending orders were')} cancelled.`,
    !isCurrent && 'The link to your broker is down, so check in MetaTrader that nothing else is open.',
  ];
  return placed(done.filter(Boolean).join(' ') || 'Nothing was open.');
}

/** Sends every close at once, and has the guard take in the replies once, not once for each. */
export function closeAll(
  dependencies: OrderDependencies,
  id: string | undefined,
  cancelsOrders: boolean,
): Promise<Verdict> {
  const { account, reconcile } = dependencies;
  return once(dependencies, id, async () => {
    // Asked again after it went through, it must not close what was opened since.
    const earlier = id === undefined ? null : await earlierExit(account, id);
    if (earlier?.result === 'placed') return earlier;
    const link = linkForExit(account);
    if (isVerdict(link)) return link;
    const { open, isCurrent } = await whatIsOpen(account, link);
    const orders = open && cancelsOrders ? open.orders : [];
    if (!open || (!isCurrent && open.positions.length + orders.length === 0))
      return guardUnavailable('the broker cannot be reached. Use MetaTrader.');

    const warnings = warningsForClosing(account, open.positions);
    // Some brokers take closes only oldest first.
    const oldestFirst = open.positions.toSorted((first, second) => first.openAt - second.openAt);
    // Cancels go first: a losing close starts a cooldown, which would cancel the orders in the guard's name.
    const [cancels, closes] = await Promise.all([
      Promise.all(orders.map((order) => cancel(link, order))),
      Promise.all(oldestFirst.map((position) => close(account, link, position))),
    ]);
    const verdict = { ...summaryOf(closes, cancels, isCurrent), warnings };
    recordVerdict(account, { id: id ?? null, sentAt: account.now(), request: { type: 'closeAll' } }, verdict);
    reconcile();
    return verdict;
  });
}
