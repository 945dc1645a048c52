import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecimalField, ChoiceBar } from '@/components/ui';
import { isRequired, marketPrice } from '@/lib/trade/levels';
import type { Level } from '@/lib/trade/units';

import { LevelField } from '../level-field';
import { SizeFields } from './size-fields';
import { chooseUnit, editDraft, typeInDraft, useTicket } from './ticket-state';
import { LiveWords, useTicketView, type TicketView } from './ticket-view';

interface FieldsProps {
  disabled: boolean;
}

/** Each field follows its own part of the draft, so that a keystroke or a price redraws little. */
export function TicketForm({ disabled }: FieldsProps): ReactElement {
  const type = useTicket(({ draft }) => draft.type);
  return (
    <>
      <SideField disabled={disabled} />
      <ChoiceBar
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
      {type !== 'market' && <EntryField disabled={disabled} />}
      <View className="flex-row gap-3">
        <DraftLevel level="sl" disabled={disabled} />
        <DraftLevel level="tp" disabled={disabled} />
      </View>
      <SizeFields disabled={disabled} />
    </>
  );
}

function SideField({ disabled }: FieldsProps): ReactElement {
  const side = useTicket(({ draft }) => draft.side);
  const sell = <LiveWords of={({ context }) => `${t`Sell`} ${marketPrice('sell', context)}`} />;
  const buy = <LiveWords of={({ context }) => `${t`Buy`} ${marketPrice('buy', context)}`} />;
  return (
    <ChoiceBar
      label={t`Side`}
      value={side}
      onChange={(chosen) => editDraft({ side: chosen })}
      options={[
        { value: 'sell', label: sell, tone: 'danger' },
        { value: 'buy', label: buy, tone: 'success' },
      ]}
      disabled={disabled}
    />
  );
}

function whereEntryGoes({ draft: { type, side }, context }: TicketView): string {
  const price = marketPrice(side, context);
  if (price === '') return '';
  return (type === 'limit') === (side === 'buy') ? t`Below ${price}` : t`Above ${price}`;
}

function EntryField({ disabled }: FieldsProps): ReactElement {
  const text = useTicket(({ draft }) => draft.price);
  const placeholder = useTicketView((view) => (view.draft.price === '' ? whereEntryGoes(view) : ''));
  const problem = useTicketView(({ price }) => price.problem);
  return (
    <DecimalField
      label={t`Entry price`}
      placeholder={placeholder}
      value={text}
      onChangeText={(price) => typeInDraft({ price })}
      error={problem}
      disabled={disabled}
    />
  );
}

function DraftLevel({ level, disabled }: FieldsProps & { level: Level }): ReactElement {
  const { unit, text } = useTicket(({ draft }) => draft[level]);
  const symbol = useTicketView(({ context }) => context.symbol);
  const currency = useTicketView(({ context }) => context.currency);
  const error = useTicketView(({ notes }) => notes[level].error);
  const isNeeded = useTicketView(({ context }) => isRequired(level, context.rules));
  return (
    <LevelField
      level={level}
      isRequired={isNeeded}
      unit={unit}
      symbol={symbol}
      currency={currency}
      onChangeUnit={(chosen) => chooseUnit(level, chosen)}
      value={text}
      onChangeText={(typed) => typeInDraft({ [level]: { unit, text: typed } })}
      error={error}
      hint={<LiveWords of={({ notes }) => notes[level].hint} />}
      disabled={disabled}
    />
  );
}
