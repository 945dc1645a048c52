import { t } from '@lingui/core/macro';
import { openingPrice, type OrderType, type Side } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { ReactElement } from 'react';

import { DecimalField, Segmented } from '@/components/ui';
import { readDraft } from '@/lib/trade/draft';
import { formatPrice } from '@/lib/trade/levels';

import { LevelFields } from './level-fields';
import { SizeFields } from './size-fields';
import { editDraft, useTicket } from './ticket-state';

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
        basis={entry ? { side, entry, volume: reading.volume.value } : null}
        context={context}
        disabled={disabled}
      />
      <SizeFields size={draft.size} reading={reading} symbol={context.symbol} disabled={disabled} />
    </>
  );
}
