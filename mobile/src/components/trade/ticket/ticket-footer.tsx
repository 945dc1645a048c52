import { t } from '@lingui/core/macro';
import { whyNoRoom } from '@risk-guardian/core/orders';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useReachability } from '@/api/reachability';
import { Button } from '@/components/ui';
import { whatIsMissing } from '@/lib/trade/draft';
import { orderLabel, sideLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';
import { readyOrder } from '@/lib/trade/request';
import { sizeOnOffer } from '@/lib/trade/size';

import { OrderFigures } from '../order-figures';
import { noticeOf, Notice, type NoticeProps } from '../verdict-notice';
import { chooseLargestSize, submitOrder, useTicket } from './ticket-state';
import { LiveWords, useTicketView, viewOf, type TicketView } from './ticket-view';
import { useKeyboardUp } from './use-keyboard-up';

/** Past this share of the window's height the verdict scrolls, so that large text leaves room for the fields. */
const VERDICT_SHARE = 0.22;

function offerLabel({ verdict }: TicketView): string {
  const lots = formatLots(verdict?.maxAllowedVolume ?? '0');
  return t`Use ${lots} lots`;
}

function draftNotice(view: TicketView): NoticeProps {
  const { verdict, context, draft } = view;
  if (!verdict) return { tone: 'muted', message: whatIsMissing(draft, view) };
  if (verdict.reason !== 'stopLoss') return noticeOf(verdict, context.rules.armed);
  // A ticket opens without a stop, and should not open in red. Nor should it ask for a stop that cannot help.
  const noRoom = whyNoRoom(context);
  return noRoom
    ? { tone: 'warning', message: noRoom }
    : { tone: 'muted', message: t`Your rules need a stop-loss.` };
}

function DraftVerdict(): ReactElement | null {
  const notice = useTicketView(useShallow(draftNotice));
  const isKeyboardUp = useKeyboardUp();
  const isCaughtUp = useReachability((state) => state.isCaughtUp);
  if (!isCaughtUp) return <Notice tone="muted" message={t`Waiting for live figures…`} />;
  return notice ? <Notice {...notice} isBrief={isKeyboardUp} /> : null;
}

function sendLabel({ order, draft, context }: TicketView): string {
  return order ? orderLabel(order) : `${sideLabel(draft.side, draft.type)} ${context.symbol.name}`;
}

async function submitDraft(accountId: string): Promise<void> {
  const { draft, market } = useTicket.getState();
  const ready = market?.context && readyOrder(draft, viewOf(draft, market.context));
  if (ready) await submitOrder(accountId, ready.request);
}

interface TicketFooterProps {
  accountId: string;
  disabled: boolean;
  isSending: boolean;
}

/** An order that would be refused can still be sent: the server decides, and logs it. */
export function TicketFooter({ accountId, disabled, isSending }: TicketFooterProps): ReactElement {
  const isComplete = useTicketView(({ order }) => order !== null);
  const reason = useTicketView(({ verdict }) => verdict?.reason);
  const hasOffer = useTicketView(({ verdict }) => verdict !== null && sizeOnOffer(verdict) !== null);
  const maxHeight = useWindowDimensions().height * VERDICT_SHARE;

  return (
    <>
      {!disabled && (
        <ScrollView style={{ maxHeight, flexGrow: 0 }} contentContainerClassName="gap-2">
          {isSending ? <Notice tone="muted" message={t`Checking and sending…`} /> : <DraftVerdict />}
        </ScrollView>
      )}
      <OrderFigures
        word={(wording) => <LiveWords of={({ verdict, context }) => wording(verdict, context.currency)} />}
        reason={reason}
        offer={
          hasOffer &&
          !disabled &&
          !isSending && <Button small label={<LiveWords of={offerLabel} />} onPress={chooseLargestSize} />
        }
      />
      <Button
        label={<LiveWords of={sendLabel} />}
        variant={reason ? 'secondary' : 'primary'}
        loading={isSending}
        disabled={disabled || !isComplete}
        onPress={() => submitDraft(accountId)}
      />
    </>
  );
}
