import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AccountSwitcher, WithAccount, type KnownAccount } from '@/components/accounts';
import { Banner, Screen } from '@/components/ui';

import { AccountFigures } from './account-figures';
import { LockoutsCard } from './lockouts-card';
import { ProtectionCard } from './protection-card';
import { RoomCard } from './room-card';
import { Shortcuts } from './shortcuts';
import { TodayRows } from './today-rows';

export function DashboardScreen(): ReactElement {
  return (
    <Screen title={t`Dashboard`} actions={<AccountSwitcher />}>
      <WithAccount>{(account) => <Dashboard account={account} />}</WithAccount>
    </Screen>
  );
}

function Dashboard({ account }: { account: KnownAccount }): ReactElement {
  // These two have a place of their own on this screen.
  const warnings = account.warnings.filter(({ code }) => code !== 'newsUnknown' && code !== 'unprotected');
  return (
    <>
      <ProtectionCard account={account} />
      <RoomCard account={account} />
      {warnings.map(({ code, message }) => (
        <Banner key={message} tone={code === 'stillClosing' ? 'danger' : 'warning'} message={message} />
      ))}
      <LockoutsCard lockouts={account.lockouts} />
      <Shortcuts />
      <AccountFigures account={account} />
      <TodayRows account={account} />
    </>
  );
}
