import { t } from '@lingui/core/macro';
import type { Side } from '@risk-guardian/core/market';
import type { Order, Verdict } from '@risk-guardian/core/orders';
import { create } from 'zustand';

import { describeError } from '@/api';
import { sendOrder } from '@/api/orders';
import { toast } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { EMPTY_DRAFT, type Draft } from '@/lib/trade/draft';
import { orderLabel } from '@/lib/trade/labels';

interface Ticket {
  isOpen: boolean;
  /** Kept when the sheet is put away, so that the trader can look at the chart and come back. */
  draft: Draft;
  /** What the server last turned down. */
  refused: { order: Order; verdict: Verdict } | null;
}

const UNUSED: Ticket = { isOpen: false, draft: EMPTY_DRAFT, refused: null };

/** A store, so that a keystroke redraws the ticket and not the screen under it. */
export const useTicket = create<Ticket>(() => UNUSED);

export function resetTicket(): void {
  useTicket.setState(UNUSED);
}

export function editDraft(change: Partial<Draft>): void {
  useTicket.setState(({ draft }) => ({ draft: { ...draft, ...change }, refused: null }));
}

export function openTicket(side?: Side): void {
  editDraft(side ? { side } : {});
  useTicket.setState({ isOpen: true });
}

export function closeTicket(): void {
  useTicket.setState({ isOpen: false });
}

export function clearLevels(): void {
  editDraft({ type: 'market', price: '', sl: '', tp: '' });
}

export async function submitOrder(accountId: string, order: Order): Promise<void> {
  // The sheet can still be tapped while it slides away.
  if (!useTicket.getState().isOpen) return;
  const verdict = await sendOrder(accountId, order).catch((error: unknown) => {
    toast({ tone: 'danger', title: t`The order was not sent`, message: describeError(error) });
  });
  if (!verdict) return;

  if (verdict.result === 'placed') {
    haptics.success();
    // A toast of one line goes sooner, and so does not linger over the next ticket.
    const placed = orderLabel(order);
    toast({ title: t`Order placed · ${placed}` });
    closeTicket();
    clearLevels();
    return;
  }
  haptics.failure();
  useTicket.setState({ refused: { order, verdict } });
  if (!useTicket.getState().isOpen)
    toast({ tone: 'danger', title: t`Order not placed`, message: verdict.message });
}
