import { t } from '@lingui/core/macro';
import type { Candle, Side } from '@risk-guardian/core/market';
import type { OrderContext, OrderRequest, Verdict } from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';
import { create } from 'zustand';

import { failureMessage } from '@/api';
import { sendOrder } from '@/api/orders';
import { pauseTaps, toast } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { serverNow } from '@/lib/server-clock';
import { EMPTY_DRAFT, withLargestSize, withUnit, type Draft } from '@/lib/trade/draft';
import { orderLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';
import type { Level, LevelUnit } from '@/lib/trade/units';

import { rememberUnit, usualUnit } from './usual-units';

const TYPING_PAUSE_MS = 250;

/** What the screen under the ticket has read and keeps current. */
interface Market {
  account: AccountView;
  context: OrderContext | undefined;
  candles: Candle[] | undefined;
  error: Error | null;
}

/** What the server turned down. */
export interface Refused {
  order: OrderRequest;
  verdict: Verdict;
  /** What it was made from; null once the ticket holds something else. */
  draft: Draft | null;
}

interface Ticket {
  isOpen: boolean;
  /** Kept when the sheet is put away, so that the trader can look at the chart and come back. */
  draft: Draft;
  market: Market | null;
  /** The two as the chart and the slider show them. These stand still while a number is half typed. */
  drawn: { draft: Draft; market: Market | null };
  refused: Refused | null;
}

const UNUSED: Ticket = {
  isOpen: false,
  draft: EMPTY_DRAFT,
  market: null,
  drawn: { draft: EMPTY_DRAFT, market: null },
  refused: null,
};

/** A store, so that a keystroke redraws the ticket and not the screen under it. */
export const useTicket = create<Ticket>(() => UNUSED);

let typingPause: ReturnType<typeof setTimeout> | null = null;
let latestMarket: Market | null = null;

function drawNow(draft: Draft, change?: Partial<Ticket>): void {
  if (typingPause !== null) clearTimeout(typingPause);
  typingPause = null;
  useTicket.setState({ ...change, draft, market: latestMarket, drawn: { draft, market: latestMarket } });
}

/** An empty ticket, in the units last used for the symbol. */
export function resetTicket(symbol: string): void {
  const blank = (level: Level) => ({ unit: usualUnit(symbol, level), text: '' });
  latestMarket = null;
  drawNow({ ...EMPTY_DRAFT, sl: blank('sl'), tp: blank('tp') }, UNUSED);
}

/** During typing a new price is shown with the next key or the pause, so that no key waits for it to be drawn. */
export function noteMarket(market: Market): void {
  latestMarket = market;
  if (typingPause === null) drawNow(useTicket.getState().draft);
}

export function editDraft(change: Partial<Draft>): void {
  drawNow({ ...useTicket.getState().draft, ...change }, { refused: null });
}

/** The verdict and the order change at once, and the drawing when the typing pauses. */
export function typeInDraft(change: Partial<Draft>): void {
  useTicket.setState(({ draft }) => ({ draft: { ...draft, ...change }, market: latestMarket }));
  if (typingPause !== null) clearTimeout(typingPause);
  typingPause = setTimeout(() => drawNow(useTicket.getState().draft), TYPING_PAUSE_MS);
}

export function chooseLots(volume: Decimal): void {
  editDraft({ size: { by: 'lots', text: formatLots(volume) } });
}

export function chooseLargestSize(): void {
  const { draft, market } = useTicket.getState();
  if (market?.context) editDraft(withLargestSize(draft, market.context));
}

export function chooseUnit(level: Level, unit: LevelUnit): void {
  const { draft, market } = useTicket.getState();
  if (!market?.context) return;
  rememberUnit(market.context.symbol.name, level, unit);
  editDraft(withUnit(draft, level, unit, market.context));
}

export function openTicket(side?: Side): void {
  editDraft(side ? { side } : {});
  useTicket.setState({ isOpen: true });
}

export function closeTicket(): void {
  useTicket.setState({ isOpen: false });
}

export function clearLevels(): void {
  const { sl, tp } = useTicket.getState().draft;
  editDraft({ type: 'market', price: '', sl: { ...sl, text: '' }, tp: { ...tp, text: '' } });
}

function announcePlaced(order: OrderRequest, { volume = order.volume }: Verdict): void {
  haptics.success();
  const placed = orderLabel({ ...order, volume });
  const asked = formatLots(order.volume);
  // A toast of one line goes sooner, and so does not linger over the next ticket.
  const message = big(volume).eq(order.volume)
    ? undefined
    : t`Cut from ${asked} lots, as the price had moved.`;
  toast({ title: t`Order placed · ${placed}`, message });
}

export async function submitOrder(accountId: string, order: OrderRequest): Promise<void> {
  const { isOpen, draft, market, refused } = useTicket.getState();
  // The sheet can still be tapped while it slides away.
  if (!isOpen) return;
  const verdict = await sendOrder(accountId, order, market?.context?.now ?? serverNow()).catch(
    (error: unknown) => {
      toast({ tone: 'danger', title: t`The order was not sent`, message: failureMessage(error) });
    },
  );
  if (!verdict) return;

  if (verdict.result === 'placed') {
    announcePlaced(order, verdict);
    closeTicket();
    clearLevels();
    // Typed lots and a risk suit the next order too. A size that was refused, or was the largest, does not.
    if (refused || draft.size?.by === 'largest') editDraft({ size: null });
    return;
  }
  haptics.failure();
  const after = useTicket.getState();
  if (!after.isOpen) {
    return toast({ tone: 'danger', isUrgent: true, title: t`Order not placed`, message: verdict.message });
  }
  pauseTaps();
  // An order that is asked about again may be older than the draft.
  const isFromDraft = after.draft === draft && !('id' in order);
  useTicket.setState({ refused: { order, verdict, draft: isFromDraft ? draft : null } });
}
