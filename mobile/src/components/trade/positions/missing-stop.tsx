import { t } from '@lingui/core/macro';
import type { Position } from '@risk-guardian/core/market';
import { FIT_WORDS, fitStops } from '@risk-guardian/core/stops';
import { getStopContext, moveStops, type StopStatus } from '@risk-guardian/core/wire';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { call, useRead } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Banner, Button } from '@/components/ui';
import { formatCountdown } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';
import { orderLabel } from '@/lib/trade/labels';
import { formatPrice } from '@/lib/trade/levels';

import { useTradeAction } from './actions';
import { useDigits } from './holding-summary';

const READ_INTERVAL_MS = 2000;

interface MissingStopProps {
  account: KnownAccount;
  position: Position;
  status: StopStatus;
}

/** What happens to a position without a stop, and when. */
function outlook({ graceEndsAt, willBeFitted }: StopStatus, isPastRisk: boolean, now: number): string {
  const leftMs = (graceEndsAt ?? now) - now;
  const left = formatCountdown(leftMs);
  if (!willBeFitted) return leftMs > 0 ? t`${left} to add a stop` : t`Nothing at the broker limits this loss`;
  if (isPastRisk) return leftMs > 0 ? t`The guard closes this in ${left}` : t`The guard is closing this`;
  return leftMs > 0 ? t`The guard sets a stop in ${left}` : t`The guard is trying to set a stop`;
}

/** Offers the stop that the guard would fit, so that one tap sets it now. */
export function MissingStop({ account, position, status }: MissingStopProps): ReactElement {
  const { id: accountId } = account;
  const now = useServerNow();
  const digits = useDigits(accountId, position.symbol);
  const { isBusy, run } = useTradeAction({ accountId, kind: 'moveStops', holdingId: position.id });
  const { data: fitting } = useRead(
    getStopContext,
    { params: { accountId } },
    {
      persist: false,
      staleTime: 0,
      refetchInterval: READ_INTERVAL_MS,
      select: fitStops,
    },
  );
  const stop = fitting?.stops.find(({ positionId }) => positionId === position.id);
  const isPastRisk = fitting?.pastRisk.includes(position.id) ?? false;
  const isHedged = account.positions.some(
    ({ symbol, side }) => symbol === position.symbol && side !== position.side,
  );

  const price = stop ? formatPrice(stop.to, digits) : '';
  const why = stop && FIT_WORDS[stop.reason];
  const setStop = (): Promise<void> =>
    run({
      send: () => call(moveStops, { params: { accountId, positionId: position.id }, body: { sl: stop?.to } }),
      done: t`Stop set at ${price}`,
      about: orderLabel(position),
    });

  const message = isPastRisk
    ? t`It has already lost more than your risk per trade.`
    : isHedged
      ? t`While you hold both sides of a symbol, the guard fits no stops there. Set your own with Move SL/TP.`
      : why && t`With this stop, ${why}.`;
  return (
    <Banner tone="warning" icon={Timer} title={outlook(status, isPastRisk, now)} message={message}>
      {stop && <Button small label={t`Set the stop at ${price}`} loading={isBusy} onPress={setStop} />}
    </Banner>
  );
}
