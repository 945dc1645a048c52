import { t } from '@lingui/core/macro';
import type { Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';

import { Button, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import type { Draft } from '@/lib/trade/draft';
import { sideLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';
import { smallerOrder } from '@/lib/trade/request';

import { Notice, noticeOf } from '../verdict-notice';
import { submitOrder, useTicket } from './ticket-state';

interface SmallerOfferProps {
  accountId: string;
  draft: Draft;
  /** The volume that was refused. */
  asked: Decimal;
  isSending: boolean;
}

/** Places the refused order at the largest size, which follows the price until the tap. */
export function SmallerOffer({ accountId, draft, asked, isSending }: SmallerOfferProps): ReactElement {
  const context = useTicket(({ market }) => market?.context);
  const offer = context && smallerOrder(draft, asked, context);
  if (isSending) return <Button loading label={t`Checking and sending…`} onPress={() => {}} />;
  if (!offer) return <Notice tone="muted" message={t`At this price no smaller size passes either.`} />;

  const { order, verdict, request } = offer;
  const side = sideLabel(order.side, order.type);
  const lots = formatLots(order.volume);
  const risk = verdict.risk && formatMoney(verdict.risk.amount, context.currency);
  return (
    <>
      {verdict.warnings.length > 0 && <Notice {...noticeOf(verdict, context.rules.armed)} />}
      <Text variant="caption" className="text-center tabular-nums">
        {risk ? t`Follows the price, and risks ${risk}.` : t`Follows the price.`}
      </Text>
      <Button label={t`${side} ${lots} lots instead`} onPress={() => submitOrder(accountId, request)} />
    </>
  );
}
