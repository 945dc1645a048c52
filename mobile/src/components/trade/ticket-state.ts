import { t } from '@lingui/core/macro';
import type { Candle, Side } from '@risk-guardian/core/market';
import type { Order, OrderContext, Verdict } from '@risk-guardian/core/orders';
import type { Decimal } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';
import { create } from 'zustand';

import { failureMessage } from '@/api';
import { sendOrder } from '@/api/orders';
import { toast } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { EMPTY_DRAFT, type Draft } from '@/lib/trade/draft';
import { orderLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

const TYPING_PAUSE_MS = 250;

/** What the screen under the ticket has read and keeps current. */
interface Market {
  account: AccountView;
  context: OrderContext | undefined;
  candles: Candle[] | undefined;
  error: Error | null;
}

interface Ticket {
  isOpen: boolean;
  /** Kept when the sheet is put away, so that the trader can look at the chart and come back. */
  draft: Draft;
  /** The draft as the chart and the slider show it: they do not chase a number that is half typed. */
  drawn: Draft;
  market: Market | null;
  /** What the server last turned down. */
  refused: { order: Order; verdict: Verdict } | null;
}

const UNUSED: Ticket = { isOpen: false, draft: EMPTY_DRAFT, drawn: EMPTY_DRAFT, market: null, refused: null };

/** A store, so that a keystroke redraws the ticket and not the screen under it. */
export const useTicket = create<Ticket>(() => UNUSED);

let typingPause: ReturnType<typeof setTimeout> | undefined;

export function resetTicket(): void {
  clearTimeout(typingPause);
  useTicket.setState(UNUSED);
}

export function editDraft(change: Partial<Draft>): void {
  const draft = { ...useTicket.getState().draft, ...change };
  useTicket.setState({ draft, drawn: draft, refused: null });
}

/** The verdict and the order change at once, and the drawing when the typing pauses. */
export function typeInDraft(change: Partial<Draft>): void {
  useTicket.setState(({ draft }) => ({ draft: { ...draft, ...change } }));
  clearTimeout(typingPause);
  typingPause = setTimeout(() => useTicket.setState(({ draft }) => ({ drawn: draft })), TYPING_PAUSE_MS);
}

export function chooseLots(volume: Decimal): void {
  editDraft({ size: { by: 'lots', text: formatLots(volume) } });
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
    toast({ tone: 'danger', title: t`The order was not sent`, message: failureMessage(error) });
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
