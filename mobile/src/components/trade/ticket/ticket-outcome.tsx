import { t } from '@lingui/core/macro';
import { plansFor } from '@risk-guardian/core/coach';
import { isBlock, type OrderRequest } from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import { listIfThenPlans } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Compass from 'lucide-react-native/icons/compass';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRead } from '@/api';
import { forgetUnsettledOrder, type SentOrder } from '@/api/orders';
import {
  Badge,
  Banner,
  Button,
  confirm,
  CountdownRing,
  Detail,
  IconDisc,
  pauseTaps,
  Text,
  toast,
} from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';
import { orderLabel, reasonLabel } from '@/lib/trade/labels';
import { distanceText } from '@/lib/trade/level-note';
import { formatPrice } from '@/lib/trade/levels';
import { sizeOnOffer } from '@/lib/trade/size';

import { VerdictFigures } from '../order-figures';
import { SmallerOffer } from './smaller-offer';
import { clearLevels, closeTicket, editDraft, submitOrder, type Refused } from './ticket-state';
import { useTicketView } from './ticket-view';

interface OutcomeProps {
  picture: ReactNode;
  title: string;
  order: OrderRequest;
  message: string;
  badge?: ReactNode;
}

function Outcome({ picture, title, order, message, badge }: OutcomeProps): ReactElement {
  return (
    <View role="alert" className="items-center gap-2 px-2 py-2">
      {picture}
      <Text variant="heading" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center tabular-nums">
        {orderLabel(order)}
      </Text>
      {badge}
      <Text className="pt-1 text-center">{message}</Text>
    </View>
  );
}

/** The numbers that were judged. Without a stop there are none. */
function Receipt({ order, verdict }: Refused): ReactElement | null {
  const currency = useTicketView(({ context }) => context.currency);
  const symbol = useTicketView(({ context }) => context.symbol);
  if (!verdict.risk || !currency || symbol?.name !== order.symbol) return null;
  const textOf = (price?: Decimal | null, distance?: Decimal | null): string | undefined =>
    price ? formatPrice(price, symbol.digits) : distance ? distanceText(big(distance), symbol) : undefined;
  const levels = [
    { label: t`Entry price`, text: textOf(order.price) },
    { label: t`Stop-loss`, text: textOf(order.sl, order.slDistance) },
    { label: t`Take-profit`, text: textOf(order.tp, order.tpDistance) },
  ];
  return (
    <View className="gap-2 rounded-card bg-background p-4">
      <VerdictFigures verdict={verdict} currency={currency} />
      <View className="my-1 h-px bg-separator" />
      {levels.map(
        ({ label, text }) =>
          text && (
            <Detail key={label} label={label}>
              {text}
            </Detail>
          ),
      )}
    </View>
  );
}

/** One that ends by itself gives way to the ticket when its time is up. */
export function Refusal(refused: Refused): ReactElement {
  const { order, verdict } = refused;
  const plans = useRead(listIfThenPlans, {}).data?.plans ?? [];
  const { until, lockout, message } = verdict;
  const end = until === undefined ? undefined : formatDateTime(until);
  const isOver = useServerNow() >= (until ?? Infinity);
  useEffect(() => {
    if (!isOver) return;
    pauseTaps();
    editDraft({});
    toast({ tone: 'accent', title: t`The wait is over. Your order has not been sent.` });
  }, [isOver]);
  return (
    <>
      <Outcome
        picture={
          until === undefined ? (
            <IconDisc icon={ShieldX} tone="danger" size={72} />
          ) : (
            <CountdownRing until={until} since={lockout?.since} size={120} />
          )
        }
        title={verdict.result === 'refused' ? t`Order refused` : t`Order not placed`}
        order={order}
        badge={<Badge tone="danger" label={reasonLabel(verdict)} />}
        message={message}
      />
      {end !== undefined && (
        <Text variant="small" tone="muted" className="text-center">{t`Until ${end}`}</Text>
      )}
      {plansFor(plans, verdict).map((plan) => (
        <Banner key={plan.id} icon={Compass} title={t`Your plan for this`} message={plan.action} />
      ))}
      <Receipt {...refused} />
      {isBlock(verdict.reason) && (
        <Text variant="caption" className="text-center">
          {t`Logged. Nothing reached the broker.`}
        </Text>
      )}
    </>
  );
}

interface RefusalFooterProps {
  accountId: string;
  refused: Refused;
  canSend: boolean;
  isSending: boolean;
}

/** The lower button lies where the order was sent from, so it is the one that sends nothing. */
export function RefusalFooter({ refused, canSend, ...sending }: RefusalFooterProps): ReactElement {
  const { verdict, draft, order } = refused;
  if (verdict.until !== undefined) return <Button label={t`Done`} onPress={closeTicket} />;
  if (verdict.reason === 'passed') {
    return (
      <>
        <Button label={t`Pick the next phase`} onPress={() => router.push('/rules/presets/next')} />
        <Button label={t`Done`} variant="secondary" onPress={closeTicket} />
      </>
    );
  }
  const hasOffer = canSend && draft !== null && sizeOnOffer(verdict) !== null;
  return (
    <>
      {hasOffer && <SmallerOffer {...sending} draft={draft} asked={order.volume} />}
      <Button
        label={t`Change the order`}
        variant={hasOffer ? 'secondary' : 'primary'}
        disabled={sending.isSending}
        onPress={() => editDraft({})}
      />
    </>
  );
}

export function Unsettled({ order }: { order: SentOrder }): ReactElement {
  const hasExpired = useServerNow() > (order.expiresAt ?? 0);
  return (
    <Outcome
      picture={<IconDisc icon={CircleQuestionMark} tone="warning" size={72} />}
      title={t`No answer yet`}
      order={order}
      message={
        hasExpired
          ? t`This order may or may not have been placed. Asking again only finds out: it is too old to be sent now.`
          : t`This order may or may not have been placed. Asking again cannot double it. If it never arrived, asking now sends it.`
      }
    />
  );
}

interface UnsettledFooterProps {
  accountId: string;
  order: SentOrder;
  isSending: boolean;
}

export function UnsettledFooter({ accountId, order, isSending }: UnsettledFooterProps): ReactElement {
  const stopAsking = async (): Promise<void> => {
    const isSure = await confirm({
      title: t`Stop asking?`,
      message: t`This does not cancel the order. Look at your positions before you send another, or you may end up with two.`,
      confirmLabel: t`Stop asking`,
    });
    if (!isSure) return;
    closeTicket();
    clearLevels();
    forgetUnsettledOrder(accountId);
  };
  return (
    <>
      <Button label={t`Ask again`} loading={isSending} onPress={() => submitOrder(accountId, order)} />
      <Button label={t`Leave it`} variant="secondary" disabled={isSending} onPress={stopAsking} />
    </>
  );
}
