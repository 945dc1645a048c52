import { t } from '@lingui/core/macro';
import { openingPrice, type OrderType, type Side } from '@risk-guardian/core/market';
import { isBlock, type OrderContext, type Verdict } from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, DecimalField, Segmented, Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { readDraft } from '@/lib/trade/draft';
import { orderLabel, sideLabel } from '@/lib/trade/labels';
import { formatLots, formatPrice, levelHint } from '@/lib/trade/levels';

import { LevelFields } from './level-fields';
import { SizeFields } from './size-fields';
import { editDraft, submitOrder, useTicket } from './ticket-state';
import { VerdictNotice } from './verdict-notice';

interface TicketProps {
  context: OrderContext;
  disabled: boolean;
}

/** The price at which a market order on that side would open; empty without a quote. */
export function marketPrice(side: Side, context: OrderContext | undefined): string {
  return context?.quote ? formatPrice(openingPrice(side, context.quote), context.symbol.digits) : '';
}

function KindFields({
  side,
  type,
  context,
  disabled,
}: TicketProps & { side: Side; type: OrderType }): ReactElement {
  return (
    <>
      <Segmented
        label={t`Side`}
        value={side}
        onChange={(chosen) => editDraft({ side: chosen })}
        options={[
          { value: 'sell', label: `${t`Sell`} ${marketPrice('sell', context)}`, tone: 'danger' },
          { value: 'buy', label: `${t`Buy`} ${marketPrice('buy', context)}`, tone: 'success' },
        ]}
        disabled={disabled}
      />
      <TypeField type={type} disabled={disabled} />
    </>
  );
}

function TypeField({ type, disabled }: { type: OrderType; disabled: boolean }): ReactElement {
  return (
    <Segmented
      label={t`Order type`}
      value={type}
      onChange={(chosen) => editDraft({ type: chosen })}
      options={[
        { value: 'market', label: t`Market` },
        { value: 'limit', label: t`Limit` },
        { value: 'stop', label: t`Stop` },
      ]}
      disabled={disabled}
    />
  );
}

export function TicketForm({ context, disabled }: TicketProps): ReactElement {
  const draft = useTicket((ticket) => ticket.draft);
  const reading = readDraft(draft, context);
  const { side, type } = draft;
  const { rules } = context;
  const market = marketPrice(side, context);
  const entry = type === 'market' ? market : reading.price.value;
  const isBelow = (type === 'limit') === (side === 'buy');

  return (
    <>
      <KindFields side={side} type={type} context={context} disabled={disabled} />
      {type !== 'market' && (
        <DecimalField
          label={t`Entry price`}
          placeholder={isBelow ? t`Below ${market}` : t`Above ${market}`}
          value={draft.price}
          onChangeText={(price) => editDraft({ price })}
          error={reading.price.problem}
          disabled={disabled}
        />
      )}
      <LevelFields
        texts={draft}
        typed={reading}
        onChange={(level, text) => editDraft({ [level]: text })}
        hintFor={(price) =>
          entry ? levelHint(price, { side, entry, volume: reading.volume.value }, context) : ' '
        }
        isStopRequired={
          rules.armed && (rules.requireSL || rules.riskPerTradePct !== null || rules.minRR !== null)
        }
        disabled={disabled}
      />
      <SizeFields size={draft.size} reading={reading} symbol={context.symbol} disabled={disabled} />
      {reading.verdict && !disabled && <VerdictNotice verdict={reading.verdict} isArmed={rules.armed} />}
    </>
  );
}

function Figure({
  label,
  value,
  isAtFault,
}: {
  label: string;
  value: string;
  isAtFault: boolean;
}): ReactElement {
  return (
    <Stat label={label} className="flex-auto">
      <Text variant="strong" tone={isAtFault ? 'danger' : 'default'} className="tabular-nums">
        {value}
      </Text>
    </Stat>
  );
}

function largestText(largest: Decimal | null): string {
  if (largest === null) return '–';
  const lots = formatLots(largest);
  return big(largest).isZero() ? t`None` : t`${lots} lots`;
}

export function OrderFigures({
  verdict,
  currency,
}: {
  verdict: Verdict | null;
  currency: string;
}): ReactElement {
  const { risk, rewardToRisk, reason = null, maxAllowedVolume = null } = verdict ?? {};
  return (
    <View role="group" aria-label={t`Order figures`} className="flex-row gap-3">
      <Figure
        label={t`Risk`}
        value={risk ? `${formatMoney(risk.amount, currency)} · ${big(risk.pct).toFixed(2)}%` : '–'}
        isAtFault={reason === 'risk' || reason === 'drawdown' || reason === 'stopLoss'}
      />
      <Figure label={t`Reward:risk`} value={rewardToRisk ?? '–'} isAtFault={reason === 'rr'} />
      <Figure label={t`Largest size`} value={largestText(maxAllowedVolume)} isAtFault={false} />
    </View>
  );
}

type TicketFooterProps = TicketProps & { accountId: string; isSending: boolean };

/** An order that would be refused can still be sent: the server decides, and logs it. */
export function TicketFooter({ accountId, context, disabled, isSending }: TicketFooterProps): ReactElement {
  const draft = useTicket((ticket) => ticket.draft);
  const { order, verdict } = readDraft(draft, context);
  return (
    <>
      <OrderFigures verdict={verdict} currency={context.currency} />
      <Button
        label={order ? orderLabel(order) : `${sideLabel(draft.side, draft.type)} ${context.symbol.name}`}
        variant={isBlock(verdict?.reason ?? null) ? 'secondary' : 'primary'}
        loading={isSending}
        disabled={disabled || !order}
        onPress={() => order && void submitOrder(accountId, order)}
      />
    </>
  );
}
