import type { OrderRequest, Verdict } from '@risk-guardian/core/orders';
import type { Instant } from '@risk-guardian/core/values';
import { getOrderContext, listAccounts, placeOrder } from '@risk-guardian/core/wire';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/storage';

import { call } from './call';
import { isOutcomeUnknown } from './errors';
import { refresh } from './hooks';
import { onSessionEnd } from './sign-in-state';

const ASK_AGAIN_AFTER_MS = 1500;
/** A request that never arrived is placed when it is asked again, so that is done unasked only while it is fresh. */
const ASK_AGAIN_FOR_MS = 6000;

/** After this the server sends no entry that it has not yet seen: its price would be history. */
const EXPIRES_AFTER_MS = 45_000;

/** One that an earlier release stored has no `expiresAt`. */
export type SentOrder = OrderRequest & { id: string; expiresAt?: Instant };

/** By account, the order whose outcome is not known yet. It outlives the app, so that its id is never lost. */
const useUnsettled = create(
  persist<Record<string, SentOrder | undefined>>(() => ({}), {
    name: 'unsettled-orders',
    storage: storeStorage(),
  }),
);
/** By account, what is being waited for: an order's first answer, or an answer to asking again. */
const useSending = create<Record<string, 'first' | 'again' | undefined>>(() => ({}));

onSessionEnd(() => useUnsettled.setState({}, true));

const wait = (durationMs: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, durationMs));

/** The order that has been sent and has gone without an answer. */
export function useOrderInDoubt(accountId: string): SentOrder | undefined {
  const order = useUnsettled((orders) => orders[accountId]);
  return useSending((sending) => sending[accountId] === 'first') ? undefined : order;
}

export function useIsSending(accountId: string): boolean {
  return useSending((sending) => sending[accountId] !== undefined);
}

export function forgetUnsettledOrder(accountId: string): void {
  useUnsettled.setState({ [accountId]: undefined });
}

/** Null while the outcome is unknown. Only an error on the very first request proves that nothing was sent. */
async function ask(accountId: string, order: SentOrder, isFirst: boolean): Promise<Verdict | null> {
  useSending.setState({ [accountId]: isFirst ? 'first' : 'again' });
  try {
    const verdict = await call(placeOrder, { params: { accountId }, body: { expiresAt: 0, ...order } });
    return verdict.reason === 'unconfirmed' ? null : verdict;
  } catch (error) {
    if (!isFirst || isOutcomeUnknown(error)) return null;
    forgetUnsettledOrder(accountId);
    throw error;
  }
}

/**
 * Sends an order, or asks again under the same id about the one that is unsettled: an account never has two on their
 * way. `now` is the server's time. Answers null when there is nothing to tell yet.
 */
export async function sendOrder(
  accountId: string,
  order: OrderRequest,
  now: Instant,
): Promise<Verdict | null> {
  if (useSending.getState()[accountId]) return null;
  const earlier = useUnsettled.getState()[accountId];
  const sent = earlier ?? { ...order, id: uuid.v4(), expiresAt: now + EXPIRES_AFTER_MS };
  useUnsettled.setState({ [accountId]: sent });
  try {
    const lastAskAt = Date.now() + ASK_AGAIN_FOR_MS;
    let verdict = await ask(accountId, sent, !earlier);
    while (!verdict) {
      await wait(ASK_AGAIN_AFTER_MS);
      if (Date.now() > lastAskAt) return null;
      verdict = await ask(accountId, sent, false);
    }
    forgetUnsettledOrder(accountId);
    void refresh(listAccounts, getOrderContext);
    return verdict;
  } finally {
    useSending.setState({ [accountId]: undefined });
  }
}
