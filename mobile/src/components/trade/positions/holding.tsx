import { t } from '@lingui/core/macro';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { cancelOrder } from '@risk-guardian/core/wire';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { call } from '@/api';
import { useIsStale, type KnownAccount } from '@/components/accounts';
import { Button, TapTarget, Text } from '@/components/ui';
import { orderLabel } from '@/lib/trade/labels';

import { useIsUnderWay, useTradeAction } from './actions';
import { HoldingLevels, HoldingSummary, useDigits } from './holding-summary';
import { MissingStop } from './missing-stop';
import { StandingFailure } from './standing-failure';
import type { Task } from './task-sheet';

export interface HoldingProps {
  account: KnownAccount;
  /** Offers only closing and cancelling, which need no subscription. */
  closeOnly: boolean;
  onBegin: (task: Task) => void;
}

type FrameProps = HoldingProps & { held: Position | PendingOrder; stopNote?: string; children: ReactNode };

function Frame({ account, closeOnly, onBegin, held, stopNote, children }: FrameProps): ReactElement {
  const digits = useDigits(account.id, held.symbol);
  const name = orderLabel(held);
  return (
    <View role="group" aria-label={name} className="gap-3">
      <TapTarget
        role="button"
        accessibilityHint={t`Shows its chart`}
        disabled={closeOnly}
        onPress={() => onBegin({ kind: 'chart', held })}
        className="gap-1 active:opacity-60"
      >
        <HoldingSummary
          held={held}
          digits={digits}
          currency={account.currency}
          isLive={account.isLive}
          hasChart={!closeOnly}
        />
        <HoldingLevels held={held} digits={digits} stopNote={stopNote} />
      </TapTarget>
      {account.mode !== 'monitor' && children}
    </View>
  );
}

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'loading'>;

function Buttons({ edit, exit }: { edit: Action | false; exit: Action }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {edit && <Button small className="flex-1" variant="secondary" {...edit} />}
      <Button small className="flex-1" variant="secondary" {...exit} />
    </View>
  );
}

export function OpenPosition({
  position: held,
  ...props
}: HoldingProps & { position: Position }): ReactElement {
  const { account, closeOnly, onBegin } = props;
  const subject = { accountId: account.id, holdingId: held.id };
  const isClosing = useIsUnderWay({ ...subject, kind: 'close' });
  const isStale = useIsStale(account);
  const status = account.stops.find(({ positionId }) => positionId === held.id);
  const stopNote = status?.setBy
    ? { trader: t`set by you`, guard: t`set by the guard` }[status.setBy]
    : undefined;
  return (
    <Frame {...props} held={held} stopNote={stopNote}>
      {held.sl === null && status && !isStale && !closeOnly && (
        <MissingStop account={account} position={held} status={status} />
      )}
      {isClosing && <Text variant="caption">{t`A close is on its way to the broker…`}</Text>}
      <StandingFailure {...subject} kind="close" />
      <StandingFailure {...subject} kind="moveStops" />
      <Buttons
        edit={!closeOnly && { label: t`Move SL/TP`, onPress: () => onBegin({ kind: 'moveStops', held }) }}
        exit={{ label: t`Close`, onPress: () => onBegin({ kind: 'close', held }) }}
      />
    </Frame>
  );
}

export function WaitingOrder({
  order: held,
  ...props
}: HoldingProps & { order: PendingOrder }): ReactElement {
  const { account, closeOnly, onBegin } = props;
  const subject = { accountId: account.id, holdingId: held.id };
  const { isBusy, run } = useTradeAction({ ...subject, kind: 'cancel' });
  const cancel = (): Promise<void> =>
    run({
      send: () => call(cancelOrder, { params: { accountId: account.id, orderId: held.id }, body: {} }),
      done: t`Order cancelled`,
      about: orderLabel(held),
    });
  return (
    <Frame {...props} held={held}>
      <StandingFailure {...subject} kind="cancel" />
      <StandingFailure {...subject} kind="editOrder" />
      <Buttons
        edit={!closeOnly && { label: t`Edit`, onPress: () => onBegin({ kind: 'editOrder', held }) }}
        exit={{ label: t`Cancel order`, loading: isBusy, onPress: cancel }}
      />
    </Frame>
  );
}
