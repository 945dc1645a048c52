import { t } from '@lingui/core/macro';
import type { Position } from '@risk-guardian/core/market';
import { big } from '@risk-guardian/core/values';
import { closePosition } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import uuid from 'react-native-uuid';

import { call, useEntitled } from '@/api';
import { useLiveContext } from '@/api/market';
import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, Chip, DecimalField, Detail, Money } from '@/components/ui';
import { orderLabel } from '@/lib/trade/labels';
import { formatLots, partOf, partProblem } from '@/lib/trade/levels';
import { parseTyped } from '@/lib/typed-decimal';

import { useIsUnderWay, useTradeAction, type FormHost } from './actions';
import { CloseWarnings } from './close-warnings';

const SHARES = ['0.25', '0.5', '0.75'];

interface CloseFormProps {
  account: KnownAccount;
  position: Position;
  host: FormHost;
}

export function CloseForm({ account, position, host }: CloseFormProps): ReactElement {
  // Null stands for all of it, however much that is when the request arrives.
  const [text, setText] = useState<string | null>(null);
  const accountId = account.id;
  const subject = { accountId, kind: 'close', holdingId: position.id } as const;
  const { isBusy, failure, run, clearFailure } = useTradeAction(subject, host);
  const isUnderWay = useIsUnderWay(subject);
  const unsettled = failure?.partial;
  const symbol = useLiveContext(account, position.symbol, useEntitled()).data?.symbol;

  const whole = formatLots(position.volume);
  const typed = parseTyped(text ?? position.volume);
  const problem = typed.problem ?? (typed.value && partProblem(typed.value, position.volume, symbol));
  const volume = problem ? null : typed.value;
  const part = volume && big(volume).lt(position.volume) ? volume : null;
  const lots = formatLots(volume ?? position.volume);

  const choose = (chosen: string | null): void => {
    setText(chosen);
    clearFailure();
  };

  const close = (): Promise<void> => {
    const partial = unsettled ?? (part ? { id: uuid.v4(), volume: part } : undefined);
    return run({
      send: () =>
        call(closePosition, { params: { accountId, positionId: position.id }, body: partial ?? {} }),
      done: partial ? t`Part of the position closed` : t`Position closed`,
      about: orderLabel(position),
      partial,
    });
  };

  return (
    <>
      <DecimalField
        label={t`Volume to close`}
        suffix={t`of ${whole} lots`}
        value={unsettled ? formatLots(unsettled.volume) : (text ?? whole)}
        onChangeText={choose}
        error={unsettled ? null : problem}
        disabled={isBusy}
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
          amount={
            account.isLive && volume
              ? big(position.profit).times(volume).dividedBy(position.volume).toFixed()
              : null
          }
        />
      </Detail>
      <CloseWarnings account={account} positionId={position.id} />
      {failure && <Banner tone="danger" title={failure.title} message={failure.message} />}
      <Button
        label={unsettled ? t`Ask again` : volume ? t`Close ${lots} lots` : t`Close`}
        loading={isBusy}
        // Closing all of it twice does no harm, but a part must wait for the answer to the last.
        disabled={(!volume && !unsettled) || (isUnderWay && part !== null)}
        onPress={close}
      />
    </>
  );
}
