import { t } from '@lingui/core/macro';
import type { Position } from '@risk-guardian/core/market';
import { big, type Decimal } from '@risk-guardian/core/values';
import { closePosition } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import uuid from 'react-native-uuid';

import { call, useEntitled } from '@/api';
import { useLiveContext } from '@/api/market';
import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, Chip, DecimalField, Detail, Money } from '@/components/ui';
import { formatLots, partOf } from '@/lib/trade/levels';
import { parseTyped } from '@/lib/typed-decimal';

import { useTradeAction, type Failure } from './use-trade-action';

const SHARES = ['0.25', '0.5', '0.75'];

interface CloseFormProps {
  account: KnownAccount;
  position: Position;
  onDone: () => void;
}

export function CloseForm({ account, position, onDone }: CloseFormProps): ReactElement {
  // Null stands for all of it, however much that is when the request arrives.
  const [text, setText] = useState<string | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  // A partial close without an answer is asked about under its id, and is never sent as a second one.
  const [unsettled, setUnsettled] = useState<{ id: string; volume: Decimal } | null>(null);
  const { isBusy, run } = useTradeAction();
  const symbol = useLiveContext(account, position.symbol, useEntitled()).data?.symbol;

  const whole = formatLots(position.volume);
  const typed = parseTyped(text ?? position.volume);
  const volume = typed.value && big(typed.value).lte(position.volume) ? typed.value : null;
  const problem = typed.problem ?? (typed.value && !volume ? t`Only ${whole} lots are open.` : null);
  const part = volume && big(volume).lt(position.volume) ? volume : null;
  const lots = formatLots(volume ?? position.volume);

  const choose = (chosen: string | null): void => {
    setText(chosen);
    setUnsettled(null);
    setFailure(null);
  };

  const close = async (): Promise<void> => {
    const partial = unsettled ?? (part ? { id: uuid.v4(), volume: part } : null);
    const params = { accountId: account.id, positionId: position.id };
    const outcome = await run(
      () => call(closePosition, { params, body: partial ?? {} }),
      partial ? t`Part of the position closed` : t`Position closed`,
    );
    if (outcome === null) onDone();
    if (!outcome) return;
    setFailure(outcome);
    setUnsettled(outcome.isUnknown ? partial : null);
  };

  return (
    <>
      <DecimalField
        label={t`Volume to close`}
        suffix={t`of ${whole} lots`}
        value={text ?? whole}
        onChangeText={choose}
        error={unsettled ? null : problem}
      />
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {SHARES.map((share) => {
          const size = symbol && partOf(position.volume, share, symbol);
          return (
            size && (
              <Chip
                key={share}
                label={`${Number(share) * 100}%`}
                selected={size === part}
                onPress={() => choose(formatLots(size))}
              />
            )
          );
        })}
        <Chip label={t`All`} selected={volume !== null && !part} onPress={() => choose(null)} />
      </View>
      <Detail label={t`Result at this price`}>
        <Money
          pnl
          variant="strong"
          currency={account.currency}
          amount={volume && big(position.profit).times(volume).dividedBy(position.volume).toFixed()}
        />
      </Detail>
      {failure && <Banner tone="danger" title={failure.title} message={failure.message} />}
      <Button
        label={unsettled ? t`Ask again` : t`Close ${lots} lots`}
        loading={isBusy}
        disabled={!volume && !unsettled}
        onPress={() => void close()}
      />
    </>
  );
}
