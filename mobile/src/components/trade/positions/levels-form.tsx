import { t } from '@lingui/core/macro';
import { favourableMove, type PendingOrder, type Position } from '@risk-guardian/core/market';
import {
  judgeEdit,
  judgeStops,
  type OrderContext,
  type Stops,
  type Verdict,
} from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import { editOrder, moveStops } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, useEntitled, useOnline } from '@/api';
import { useLiveContext } from '@/api/market';
import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, Chip, DecimalField, Text } from '@/components/ui';
import { orderLabel } from '@/lib/trade/labels';
import { levelNote } from '@/lib/trade/level-note';
import { changedLevels, formatPrice, isRequired } from '@/lib/trade/levels';
import { readLevel, writeLevel, type Level, type LevelInput, type LevelUnit } from '@/lib/trade/units';
import { parseTyped, type Typed } from '@/lib/typed-decimal';

import { LevelField } from '../level-field';
import { VerdictFigures } from '../order-figures';
import { Notice, noticeOf } from '../verdict-notice';
import { useTradeAction, type FormHost } from './actions';

/** A level's text is undefined until it is typed in. Only then is it sent, so one moved in MetaTrader is not put back. */
type Edits = Record<Level, { unit: LevelUnit; text?: string }> & { price?: string };

interface LevelsFormProps {
  account: KnownAccount;
  held: Position | PendingOrder;
  host: FormHost;
}

const LEVELS = ['sl', 'tp'] as const;

const asHeld = (value: Decimal | null): Typed => ({ value, problem: null });

/** The open price, on the tick grid even where it is an average. */
function breakEven(
  { side, openPrice, volume, currentPrice }: Position,
  context: OrderContext | undefined,
): string {
  const basis = { side, entry: openPrice, volume, market: currentPrice };
  const { value } = readLevel('sl', { unit: 'points', text: '0' }, basis, context, openPrice);
  return formatPrice(value ?? openPrice, context?.symbol.digits);
}

function judgeChange(
  held: Position | PendingOrder,
  levels: Stops & { price: Decimal },
  context: OrderContext,
): Verdict {
  return 'openPrice' in held ? judgeStops(held, levels, context) : judgeEdit(held, levels, context);
}

/** Moves a position's stop and target, or a pending order's and its price. */
export function LevelsForm({ account, held, host }: LevelsFormProps): ReactElement {
  const position = 'openPrice' in held ? held : null;
  const entry = 'openPrice' in held ? held.openPrice : held.price;
  const [edits, setEdits] = useState<Edits>({ sl: { unit: 'price' }, tp: { unit: 'price' } });
  const kind = position ? 'moveStops' : 'editOrder';
  const { isBusy, failure, run, clearFailure } = useTradeAction(
    { accountId: account.id, kind, holdingId: held.id },
    host,
  );
  const context = useLiveContext(account, held.symbol, useEntitled(), position ? undefined : held.id).data;

  const entryText = edits.price ?? formatPrice(entry, context?.symbol.digits);
  const { value: price, problem: priceProblem } = position
    ? asHeld(entry)
    : parseTyped(entryText, { near: entry });
  const basis = { side: held.side, entry: price, volume: held.volume, market: position?.currentPrice };
  const inputOf = (level: Level): LevelInput => {
    const { unit, text } = edits[level];
    return { unit, text: text ?? writeLevel(level, held[level], unit, basis, context) };
  };
  const read = (level: Level): Typed =>
    edits[level].text === undefined
      ? asHeld(held[level])
      : readLevel(level, inputOf(level), basis, context, entry);
  const typed = { sl: read('sl'), tp: read('tp') };
  const isReadable =
    price !== null && LEVELS.every((level) => typed[level].value || !edits[level].text?.trim());
  const stops = changedLevels(held, { sl: typed.sl.value, tp: typed.tp.value });
  const movedPrice = price && !big(price).eq(entry) ? { price } : {};
  const isChanged = Object.keys({ ...stops, ...movedPrice }).length > 0;
  // With a link down the prices are old, and only the server can say what still goes through.
  const isLive = useOnline() && account.isLive;
  const verdict =
    context && isLive && isReadable
      ? judgeChange(held, { sl: held.sl, tp: held.tp, ...stops, price }, context)
      : null;

  const edit = (change: Partial<Edits>): void => {
    setEdits({ ...edits, ...change });
    clearFailure();
  };
  const changeUnit = (level: Level, unit: LevelUnit): void => {
    // What cannot be put in the new unit goes back to the broker's level: an empty field would remove it.
    const converted = writeLevel(level, typed[level].value, unit, basis, context);
    const text = edits[level].text && (converted || undefined);
    edit({ [level]: { unit, text } });
  };

  const send = (): Promise<Verdict> =>
    position
      ? call(moveStops, { params: { accountId: account.id, positionId: held.id }, body: stops })
      : call(editOrder, {
          params: { accountId: account.id, orderId: held.id },
          body: { ...stops, ...movedPrice },
        });

  const save = (): Promise<void> =>
    run({ send, done: position ? t`Position updated` : t`Order updated`, about: orderLabel(held) });

  return (
    <>
      {!position && (
        <DecimalField
          label={t`Entry price`}
          value={entryText}
          onChangeText={(text) => edit({ price: text })}
          error={priceProblem}
        />
      )}
      <View className="flex-row gap-3">
        {LEVELS.map((level) => (
          <LevelField
            key={level}
            level={level}
            isRequired={(!position || level === 'sl') && isRequired(level, account.rules)}
            unit={edits[level].unit}
            symbol={context?.symbol}
            currency={account.currency}
            onChangeUnit={(unit) => changeUnit(level, unit)}
            value={inputOf(level).text}
            onChangeText={(text) => edit({ [level]: { ...edits[level], text } })}
            {...levelNote(level, edits[level].unit, typed[level], basis, context)}
          />
        ))}
      </View>
      {position && (
        <View className="-my-1 flex-row">
          <Chip
            label={t`Stop to entry price`}
            disabled={favourableMove(position.side, entry, position.currentPrice).lte(0)}
            onPress={() => edit({ sl: { unit: 'price', text: breakEven(position, context) } })}
          />
        </View>
      )}
      {failure ? (
        <Banner tone="danger" title={failure.title} message={failure.message} />
      ) : verdict && isChanged ? (
        <Notice {...noticeOf(verdict, account.rules.armed)} />
      ) : (
        <Text variant="caption">
          {position
            ? t`A tighter stop always passes; a wider one must fit your rules. Empty a field to remove it.`
            : t`A changed order is checked against your rules again. Empty a field to remove it.`}
        </Text>
      )}
      {!position && <VerdictFigures verdict={verdict} currency={account.currency} />}
      <Button
        label={t`Save`}
        variant={isChanged && verdict?.reason ? 'secondary' : 'primary'}
        loading={isBusy}
        disabled={!isReadable || !isChanged}
        onPress={save}
      />
    </>
  );
}
