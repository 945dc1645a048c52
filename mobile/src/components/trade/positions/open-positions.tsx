import { t } from '@lingui/core/macro';
import { capsOf, ideaLoss, type Idea } from '@risk-guardian/core/caps';
import { big } from '@risk-guardian/core/values';
import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Card, pauseTaps, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { groupByIdea } from '@/lib/trade/ideas';
import { sideLabel } from '@/lib/trade/labels';

import { CapGauge } from './cap-gauge';
import { Exposure } from './exposure';
import { OpenPosition, WaitingOrder } from './holding';
import { TaskSheet, type OpenTask, type Task } from './task-sheet';

interface OpenPositionsProps {
  account: KnownAccount;
  /** Offers only closing and cancelling, which need no subscription. */
  closeOnly?: boolean;
}

/** One tap cancels an order, so none lands just as a fill moves another order's button under the finger. */
function usePauseOnShift({ positions, orders }: KnownAccount, isCovered: boolean): void {
  const rows = [...positions, ...orders].map(({ id }) => id).join();
  const drawnRows = useRef(rows);
  const canCancel = orders.length > 0 && !isCovered;
  useEffect(() => {
    if (canCancel && rows !== drawnRows.current) pauseTaps();
    drawnRows.current = rows;
  }, [rows, canCancel]);
}

/** Positions and pending orders, wherever they were opened. Only monitor mode takes away the ways out. */
export function OpenPositions({ account, closeOnly = false }: OpenPositionsProps): ReactElement {
  const [task, setTask] = useState<OpenTask | null>(null);
  const onBegin = (chosen: Task): void =>
    setTask((last) => ({ ...chosen, opening: (last?.opening ?? 0) + 1, stage: 'open' }));
  const holding = { account, closeOnly, onBegin };
  usePauseOnShift(account, task?.stage === 'open');

  return (
    <>
      <Exposure account={account} onCloseAll={() => onBegin({ kind: 'closeAll' })} />
      {groupByIdea(account.positions, account.ideas).map(({ key, idea, positions }) => (
        <Card key={key}>
          {idea && account.isLive && <IdeaLoss account={account} idea={idea} />}
          {positions.map((position, index) => (
            <Fragment key={position.id}>
              {index > 0 && <View className="h-px bg-separator" />}
              <OpenPosition {...holding} position={position} />
            </Fragment>
          ))}
        </Card>
      ))}
      {account.orders.length > 0 && (
        <Text variant="label" role="heading" className="px-1 pt-2">{t`Pending orders`}</Text>
      )}
      {account.orders.map((order) => (
        <Card key={order.id}>
          <WaitingOrder {...holding} order={order} />
        </Card>
      ))}
      {task && (
        <TaskSheet
          task={task}
          account={account}
          onEnd={(stage) => setTask((last) => last && { ...last, stage })}
        />
      )}
    </>
  );
}

function IdeaLoss({ account, idea }: { account: KnownAccount; idea: Idea }): ReactElement | null {
  const cap = capsOf(account.rules).ideaLoss;
  if (!cap) return null;
  const scope = idea.side ? `${sideLabel(idea.side)} ${idea.symbol}` : idea.symbol;
  const closed = formatMoney(idea.closedLoss, account.currency);
  return (
    <View role="group" aria-label={t`Idea: ${scope}`} className="gap-2 border-b border-separator pb-3">
      <Text variant="label" role="heading">{t`One idea · ${scope}`}</Text>
      <CapGauge
        account={account}
        label={t`Loss against the cap`}
        loss={ideaLoss(idea, account.positions)}
        cap={cap}
        note={big(idea.closedLoss).isZero() ? undefined : t`With ${closed} already lost on closed trades.`}
      />
    </View>
  );
}
