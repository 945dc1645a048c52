import { plural, t } from '@lingui/core/macro';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { firstLine } from '@risk-guardian/core/limits';
import { big, sum } from '@risk-guardian/core/values';
import { closeAll, listSymbols } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, useRead } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Button, Card, confirm, Money, Sheet, Stat, Text, toast } from '@/components/ui';
import { formatMoney } from '@/lib/format';

import { CloseForm } from './close-form';
import { HoldingSummary, OrderRow, PositionRow } from './holding-rows';
import { LevelsForm } from './levels-form';
import { useTradeAction } from './use-trade-action';

interface OpenPositionsProps {
  account: KnownAccount;
  /** Offers only closing and cancelling, which need no subscription. */
  closeOnly?: boolean;
}

type Task = { kind: 'close'; held: Position } | { kind: 'levels'; held: Position | PendingOrder };

function titleOf({ kind, held }: Task): string {
  if (kind === 'close') return t`Close position`;
  return 'openPrice' in held ? t`Move stop or target` : t`Edit pending order`;
}

/** Positions and pending orders, wherever they were opened. Only monitor mode takes away the ways out. */
export function OpenPositions({ account, closeOnly = false }: OpenPositionsProps): ReactElement {
  const { id: accountId, positions, orders, currency } = account;
  const [task, setTask] = useState<Task | null>(null);
  const [isOpen, setOpen] = useState(false);
  const symbols = useRead(listSymbols, { params: { accountId } }, { enabled: false }).data?.symbols;

  const begin = (chosen: Task): void => {
    setTask(chosen);
    setOpen(true);
  };
  const finish = (): void => setOpen(false);
  const digitsOf = ({ symbol }: { symbol: string }) => symbols?.find(({ name }) => name === symbol)?.digits;
  const rowOf = (held: Position | PendingOrder) => ({
    currency,
    digits: digitsOf(held),
    canAct: account.mode !== 'monitor',
    onEdit: closeOnly ? undefined : () => begin({ kind: 'levels', held }),
  });

  // A stop or auto-protect may close it while its sheet is up, which then slides away with its last figures.
  const isChosen = ({ id }: { id: string }): boolean => id === task?.held.id;
  const position = positions.find(isChosen);
  const current = task && 'openPrice' in task.held ? position : orders.find(isChosen);

  return (
    <>
      <Exposure account={account} />
      {positions.map((held) => (
        <PositionRow
          key={held.id}
          {...rowOf(held)}
          position={held}
          onClose={() => begin({ kind: 'close', held })}
        />
      ))}
      {orders.length > 0 && (
        <Text variant="label" role="heading" className="px-1 pt-2">{t`Pending orders`}</Text>
      )}
      {orders.map((held) => (
        <OrderRow key={held.id} {...rowOf(held)} accountId={accountId} order={held} />
      ))}
      <Sheet title={task ? titleOf(task) : ''} open={isOpen && current !== undefined} onClose={finish}>
        {task && (
          <View className="border-b border-separator pb-3">
            <HoldingSummary held={current ?? task.held} digits={digitsOf(task.held)} currency={currency} />
          </View>
        )}
        {task?.kind === 'close' && (
          <CloseForm key={task.held.id} account={account} position={position ?? task.held} onDone={finish} />
        )}
        {task?.kind === 'levels' && (
          <LevelsForm key={task.held.id} account={account} held={current ?? task.held} onDone={finish} />
        )}
      </Sheet>
    </>
  );
}

function Exposure({ account }: { account: KnownAccount }): ReactElement {
  const { id: accountId, positions, orders, currency, equityAtStops } = account;
  const { isBusy, run } = useTradeAction();
  const profit = sum(positions.map((position) => position.profit)).toFixed();

  if (positions.length + orders.length === 0) {
    return (
      <Card label={t`Positions`}>
        <Text variant="small" tone="muted">
          {t`Nothing is open. Trades show here wherever you open them, MetaTrader included.`}
        </Text>
      </Card>
    );
  }

  const closeEverything = async (): Promise<void> => {
    const result = formatMoney(profit, currency, { signed: true });
    const isSure = await confirm({
      title: plural(positions.length, { one: 'Close # position?', other: 'Close all # positions?' }),
      message: t`At the market price, for about ${result}. Pending orders stay.`,
      confirmLabel: t`Close all`,
      destructive: true,
    });
    if (!isSure) return;
    const failure = await run(
      () => call(closeAll, { params: { accountId }, body: {} }),
      t`All positions closed`,
    );
    if (failure) toast({ tone: 'danger', title: failure.title, message: failure.message });
  };

  const line = account.rules.autoProtect ? firstLine(account.limits)?.line : undefined;
  const lineText = line ? formatMoney(line, currency) : '';
  const isPastLine = line !== undefined && equityAtStops !== null && big(equityAtStops).lte(line);
  return (
    <Card label={t`Positions`}>
      <View className="flex-row gap-3">
        <Stat label={t`Open P&L`} className="flex-auto">
          <Money pnl variant="figure" amount={profit} currency={currency} />
        </Stat>
        <Stat label={t`Equity if every stop is hit`} className="flex-auto">
          <Money
            variant="figure"
            tone={isPastLine ? 'warning' : 'default'}
            amount={equityAtStops}
            currency={currency}
          />
        </Stat>
      </View>
      {[...positions, ...orders].some(({ sl }) => sl === null) && (
        <Text
          variant="caption"
          tone="warning"
        >{t`Not everything has a stop-loss, so the real loss can be larger.`}</Text>
      )}
      {isPastLine && account.mode !== 'monitor' && (
        <Text
          variant="caption"
          tone="warning"
        >{t`Auto-protect would close everything first, at ${lineText}.`}</Text>
      )}
      {positions.length > 1 && account.mode !== 'monitor' && (
        <Button
          small
          variant="dangerSoft"
          label={t`Close all`}
          loading={isBusy}
          onPress={() => void closeEverything()}
        />
      )}
    </Card>
  );
}
