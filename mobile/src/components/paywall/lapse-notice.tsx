import { t } from '@lingui/core/macro';
import type { Entitlement } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { hasLapsed, useAccountList } from '@/api';
import { Banner } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

/** Says what a lapse means. Whether an account is still protected is said beside that account. */
export function LapseNotice({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { protectionEndsBy, isOnHold } = entitlement;
  const now = useServerNow();
  const isAnyWatched = useAccountList().data?.some((account) => account.isLive && !hasLapsed(account));
  const latest =
    isAnyWatched && protectionEndsBy !== null && now < protectionEndsBy
      ? formatDateTime(protectionEndsBy)
      : null;
  return (
    <Banner
      tone="warning"
      title={isOnHold ? t`Your subscription is on hold` : t`Your subscription has ended`}
      message={
        latest
          ? t`The guard leaves each account at its first daily reset with nothing open, and by ${latest} at the latest.`
          : t`Your accounts are not protected. Your rules and journal are kept.`
      }
    />
  );
}
