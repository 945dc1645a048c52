import type { OrderContext } from '@risk-guardian/core/orders';
import type { ReactNode } from 'react';

import { useAmountHiding } from '@/components/ui';
import { readDraft, type Draft, type DraftReading } from '@/lib/trade/draft';
import { levelNote, type LevelNote } from '@/lib/trade/level-note';
import type { Level } from '@/lib/trade/units';

import { useTicket } from './ticket-state';

/** A draft, read and judged at the latest prices. */
export interface TicketView extends DraftReading {
  draft: Draft;
  context: OrderContext;
  notes: Record<Level, LevelNote>;
}

const views = new WeakMap<Draft, TicketView>();

/** Judged once for each draft and context, however many parts of the ticket ask. */
export function viewOf(draft: Draft, context: OrderContext): TicketView {
  const known = views.get(draft);
  if (known?.context === context) return known;
  const reading = readDraft(draft, context);
  const noteOn = (level: Level): LevelNote =>
    levelNote(level, draft[level].unit, reading[level], reading.basis, context);
  const view = { ...reading, draft, context, notes: { sl: noteOn('sl'), tp: noteOn('tp') } };
  views.set(draft, view);
  return view;
}

/** Draws the caller again only when its part changes. Undefined until there is something to judge by. */
export function useTicketView<Part>(
  pick: (view: TicketView) => Part,
  version: 'draft' | 'drawn' = 'draft',
): Part | undefined {
  return useTicket((ticket) => {
    const { draft, market } = version === 'drawn' ? ticket.drawn : ticket;
    return market?.context && pick(viewOf(draft, market.context));
  });
}

/** Words that follow keystrokes and prices without the views around them being drawn again. */
export function LiveWords({ of }: { of: (view: TicketView) => string | undefined }): ReactNode {
  return useAmountHiding()(useTicketView(of) ?? '');
}
