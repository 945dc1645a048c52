import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { AccountSwitcher, WithAccount, type KnownAccount } from '@/components/accounts';
import { Banner, Row, RowGroup, Screen } from '@/components/ui';

import { EquityCard } from './equity-card';
import { LockoutsCard } from './lockouts-card';
import { ProtectionCard } from './protection-card';
import { RoomCard } from './room-card';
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
      <EquityCard account={account} />
      <TodayRows account={account} />
      <Links />
    </>
  );
}

function Links(): ReactElement {
  return (
    <RowGroup>
      <Row icon={SlidersHorizontal} title={t`Rules`} onPress={() => router.push('/rules')} />
      <Row icon={ScrollText} title={t`Activity`} onPress={() => router.push('/activity')} />
      <Row icon={Flame} title={t`Discipline`} onPress={() => router.push('/discipline')} />
      <Row icon={Bell} title={t`Alerts`} onPress={() => router.push('/alerts')} />
    </RowGroup>
  );
}
