import { t } from '@lingui/core/macro';
import { capsOf, floatingLoss } from '@risk-guardian/core/caps';
import { firstLine } from '@risk-guardian/core/limits';
import { big, sum } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closesAtLines, useIsStale, type KnownAccount } from '@/components/accounts';
import { Button, Card, Money, Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { stoplessNote } from '@/lib/trade/stopless';

import { useIsUnderWay } from './actions';
import { CapGauge } from './cap-gauge';
import { CloseWarnings } from './close-warnings';
import { StandingFailure } from './standing-failure';

interface ExposureProps {
  account: KnownAccount;
  onCloseAll: () => void;
}

/** All that is open, as one. */
export function Exposure({ account, onCloseAll }: ExposureProps): ReactElement {
  const { id: accountId, positions, orders, currency, isLive } = account;
  const isStale = useIsStale(account);
  const stopless = stoplessNote(account);
  const equityAtStops = isLive && !stopless ? account.equityAtStops : null;
  const isClosing = useIsUnderWay({ accountId, kind: 'closeAll' });
  const holdings = [...positions, ...orders];

  if (holdings.length === 0) {
    return (
      <Card label={t`Positions`}>
        <Text variant="small" tone="muted">
          {isStale
            ? t`Nothing was open when last seen.`
            : t`Nothing is open. Trades show here wherever you open them, MetaTrader included.`}
        </Text>
      </Card>
    );
  }

  const line = closesAtLines(account) ? firstLine(account.limits)?.line : undefined;
  const lineText = line ? formatMoney(line, currency) : '';
  const isPastLine = line !== undefined && equityAtStops !== null && big(equityAtStops).lt(line);
  const cap = isLive && positions.length > 0 && capsOf(account.rules).floatingLoss;
  const canAct = account.mode !== 'monitor';
  return (
    <Card label={t`Positions`}>
      <View className="flex-row gap-3">
        <Stat label={t`Open P&L`} className="flex-auto">
          <Money
            pnl
            variant="figure"
            amount={isLive ? sum(positions.map(({ profit }) => profit)).toFixed() : null}
            currency={currency}
          />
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
      {isStale && (
        <Text variant="caption">{t`As last seen. Prices and results are not known just now.`}</Text>
      )}
      {stopless && (
        <Text variant="caption" tone="warning">
          {stopless}
        </Text>
      )}
      {isPastLine && (
        <Text
          variant="caption"
          tone="warning"
        >{t`Auto-protect would close everything first, at ${lineText}.`}</Text>
      )}
      {cap && (
        <CapGauge
          account={account}
          label={t`Floating loss`}
          loss={floatingLoss(account.ideas, positions)}
          cap={cap}
        />
      )}
      {canAct && <CloseWarnings account={account} />}
      {isClosing && <Text variant="caption">{t`Close all is on its way to the broker…`}</Text>}
      <StandingFailure accountId={accountId} kind="closeAll" />
      {canAct && holdings.length > 1 && (
        <Button small variant="dangerSoft" label={t`Close all`} onPress={onCloseAll} />
      )}
    </Card>
  );
}
