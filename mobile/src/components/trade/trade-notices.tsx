import { t } from '@lingui/core/macro';
import { activeLockouts, lockoutReason } from '@risk-guardian/core/limits';
import type { AccountView } from '@risk-guardian/core/wire';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useOrderInDoubt } from '@/api/orders';
import { MonitorBanner } from '@/components/accounts';
import { Banner } from '@/components/ui';
import { useServerNow } from '@/lib/server-clock';
import { orderLabel } from '@/lib/trade/labels';

import { openTicket } from './ticket/ticket-state';
import { EndsIn } from './verdict-notice';

/** A close that is stuck, and what stands in the way of a new order. */
export function TradeNotices({ account }: { account: AccountView }): ReactElement {
  const now = Math.max(useServerNow(), account.serverTime);
  const unsettled = useOrderInDoubt(account.id);
  const [longest] = activeLockouts(account.lockouts, now).sort((one, other) => other.until - one.until);
  const stuck = account.warnings.find(({ code }) => code === 'stillClosing');
  return (
    <>
      {stuck && <Banner tone="danger" title={t`Close this in MetaTrader now`} message={stuck.message} />}
      <MonitorBanner />
      {unsettled && (
        <Banner
          tone="warning"
          title={t`An order has had no answer`}
          message={orderLabel(unsettled)}
          action={{ label: t`Find out what happened`, onPress: () => openTicket() }}
        />
      )}
      {!account.isLive && (
        <Banner
          tone="warning"
          title={t`The link to your broker is down`}
          message={t`New orders are refused until it is back. Closes are still tried.`}
        />
      )}
      {longest && account.rules.armed && (
        <Banner tone="warning" icon={Timer} title={lockoutReason(longest)}>
          <EndsIn until={longest.until} />
        </Banner>
      )}
    </>
  );
}
