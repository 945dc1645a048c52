import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AccountSwitcher, MonitorBanner, WithAccount } from '@/components/accounts';
import { Screen } from '@/components/ui';

export function DashboardScreen(): ReactElement {
  return (
    <Screen title={t`Dashboard`} actions={<AccountSwitcher />}>
      <WithAccount>{() => <MonitorBanner />}</WithAccount>
    </Screen>
  );
}
