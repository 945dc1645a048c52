import { t } from '@lingui/core/macro';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, pauseTaps, Sheet } from '@/components/ui';

import { useIsUnderWay, type FormHost, type Subject } from './actions';
import { CloseAllForm } from './close-all-form';
import { CloseForm } from './close-form';
import { HoldingChart } from './holding-chart';
import { HoldingSummary, useDigits } from './holding-summary';
import { LevelsForm } from './levels-form';

export type Task =
  | { kind: 'close' | 'moveStops'; held: Position }
  | { kind: 'editOrder'; held: PendingOrder }
  | { kind: 'chart'; held: Position | PendingOrder }
  | { kind: 'closeAll'; held?: undefined };

/** A task, and how far its sheet has come. Each opening has a number of its own, so that nothing typed is carried over. */
export type OpenTask = Task & { opening: number; stage: 'open' | 'done' | 'dismissed' };

function titleOf({ kind, held }: Task): string {
  if (kind === 'chart') return 'openPrice' in held ? t`Position` : t`Pending order`;
  const titles = {
    close: t`Close position`,
    moveStops: t`Move stop or target`,
    editOrder: t`Edit pending order`,
    closeAll: t`Close all`,
  };
  return titles[kind];
}

/** The task with what it is about as that stands now; null once it is no longer at the broker. */
function current(task: Task, { positions, orders }: KnownAccount): Task | null {
  if (!task.held) return positions.length + orders.length > 0 ? task : null;
  const { id } = task.held;
  const held = ('openPrice' in task.held ? positions : orders).find((other) => other.id === id);
  return held ? ({ ...task, held } as Task) : null;
}

function goneText({ held }: Task, { positions }: KnownAccount): { title: string; message?: string } {
  if (!held) return { title: t`Nothing is open any more` };
  if ('openPrice' in held) {
    const message = t`A stop, a target, the guard or another device closed it. The Journal has its result.`;
    return { title: t`This position has closed`, message };
  }
  const isFilled = positions.some(
    ({ id, clientId }) => id === held.id || (clientId && clientId === held.clientId),
  );
  return isFilled
    ? { title: t`This order has filled`, message: t`It is now in your list of positions.` }
    : {
        title: t`This order is no longer pending`,
        message: t`It was filled or cancelled. Look at your positions.`,
      };
}

function Gone({
  task,
  account,
  onClose,
}: Omit<TaskSheetProps, 'onEnd'> & { onClose: () => void }): ReactElement {
  useEffect(pauseTaps, []);
  return (
    <>
      <Banner tone="warning" {...goneText(task, account)} />
      <Button label={t`Done`} variant="secondary" onPress={onClose} />
    </>
  );
}

function Form({ task, account, host }: { task: Task; account: KnownAccount; host: FormHost }): ReactElement {
  const { kind, held } = task;
  if (kind === 'closeAll') return <CloseAllForm account={account} host={host} />;
  if (kind === 'chart') return <HoldingChart account={account} held={held} />;
  if (kind === 'close') return <CloseForm account={account} position={held} host={host} />;
  return <LevelsForm account={account} held={held} host={host} />;
}

interface TaskSheetProps {
  task: OpenTask;
  account: KnownAccount;
  onEnd: (stage: 'done' | 'dismissed') => void;
}

/** It stays up when what it is about is filled or closed, and says so. */
export function TaskSheet({ task, account, onEnd }: TaskSheetProps): ReactElement {
  const subject: Subject = {
    accountId: account.id,
    kind: task.kind === 'chart' ? 'close' : task.kind,
    holdingId: task.held?.id,
  };
  const live = current(task, account);
  const isGone = !useIsUnderWay(subject) && !live && task.stage !== 'done';
  const shown = live ?? task;
  const digits = useDigits(account.id, task.held?.symbol);
  const isOpen = task.stage === 'open';
  const dismiss = (): void => onEnd('dismissed');

  return (
    <Sheet title={titleOf(task)} open={isOpen} onClose={dismiss}>
      {isGone ? (
        <Gone task={task} account={account} onClose={dismiss} />
      ) : (
        <>
          {shown.held && (
            <View className="border-b border-separator pb-3">
              <HoldingSummary
                isLive={account.isLive}
                held={shown.held}
                digits={digits}
                currency={account.currency}
              />
            </View>
          )}
          <Form
            key={task.opening}
            task={shown}
            account={account}
            host={{ isOpen, onDone: () => onEnd('done') }}
          />
        </>
      )}
    </Sheet>
  );
}
