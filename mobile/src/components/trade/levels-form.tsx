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
import { changedLevels, formatPrice, isRequired, levelNote } from '@/lib/trade/levels';
import { parseTyped, type Typed } from '@/lib/typed-decimal';

import { LevelField } from './level-field';
import { VerdictFigures } from './order-figures';
import { useTradeAction, type Failure } from './use-trade-action';
import { VerdictNotice } from './verdict-notice';

interface LevelsFormProps {
  account: KnownAccount;
  held: Position | PendingOrder;
  onDone: () => void;
}

function judgeChange(
  held: Position | PendingOrder,
  levels: Stops & { price: Decimal },
  context: OrderContext,
): Verdict {
  return 'openPrice' in held ? judgeStops(held, levels, context) : judgeEdit(held, levels, context);
}

/** Moves a position's stop and target, or a pending order's and its price. */
export function LevelsForm({ account, held, onDone }: LevelsFormProps): ReactElement {
  const position = 'openPrice' in held ? held : null;
  const entry = 'openPrice' in held ? held.openPrice : held.price;
  // Only what was typed in is sent, so a stop moved meanwhile in MetaTrader is not put back.
  const [edits, setEdits] = useState<{ price?: string; sl?: string; tp?: string }>({});
  const [failure, setFailure] = useState<Failure | null>(null);
  const { isBusy, run } = useTradeAction();
  const context = useLiveContext(account, held.symbol, useEntitled(), position ? undefined : held.id).data;

  const shown = (price: string | null): string => (price ? formatPrice(price, context?.symbol.digits) : '');
  const texts = { price: shown(entry), sl: shown(held.sl), tp: shown(held.tp), ...edits };
  const read = (text: string): Typed => parseTyped(text, { near: entry });
  const typed = { price: read(texts.price), sl: read(texts.sl), tp: read(texts.tp) };
  const price = typed.price.value;
  const basis = price
    ? { side: held.side, entry: price, volume: held.volume, market: position?.currentPrice }
    : null;
  const isReadable = price !== null && !typed.sl.problem && !typed.tp.problem;
  const stops = changedLevels(held, { sl: typed.sl.value, tp: typed.tp.value });
  const movedPrice = price && !big(price).eq(entry) ? { price } : {};
  const isChanged = Object.keys({ ...stops, ...movedPrice }).length > 0;
  // With a link down the prices are old, and only the server can say what still goes through.
  const isLive = useOnline() && account.isLive;
  const verdict =
    context && isLive && isReadable
      ? judgeChange(held, { sl: held.sl, tp: held.tp, ...stops, price }, context)
      : null;

  const edit = (change: typeof edits): void => {
    setEdits({ ...edits, ...change });
    setFailure(null);
  };

  const send = (): Promise<Verdict> =>
    position
      ? call(moveStops, { params: { accountId: account.id, positionId: held.id }, body: stops })
      : call(editOrder, {
          params: { accountId: account.id, orderId: held.id },
          body: { ...stops, ...movedPrice },
        });

  const save = async (): Promise<void> => {
    const outcome = await run(send, position ? t`Position updated` : t`Order updated`);
    if (outcome === null) onDone();
    if (outcome) setFailure(outcome);
  };

  return (
    <>
      {!position && (
        <DecimalField
          label={t`Entry price`}
          value={texts.price}
          onChangeText={(text) => edit({ price: text })}
          error={typed.price.problem}
        />
      )}
      <View className="flex-row gap-3">
        {(['sl', 'tp'] as const).map((level) => (
          <LevelField
            key={level}
            level={level}
            isRequired={(!position || level === 'sl') && isRequired(level, account.rules)}
            value={texts[level]}
            onChangeText={(text) => edit({ [level]: text })}
            {...levelNote(level, typed[level], basis, context)}
          />
        ))}
      </View>
      {position && (
        <View className="-my-1 flex-row">
          <Chip
            label={t`Stop to entry price`}
            disabled={favourableMove(position.side, entry, position.currentPrice).lte(0)}
            onPress={() => edit({ sl: shown(entry) })}
          />
        </View>
      )}
      {failure ? (
        <Banner tone="danger" title={failure.title} message={failure.message} />
      ) : verdict && isChanged ? (
        <VerdictNotice verdict={verdict} isArmed={position !== null || account.rules.armed} />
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
        onPress={() => void save()}
      />
    </>
  );
}
