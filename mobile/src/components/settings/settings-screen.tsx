import { t } from '@lingui/core/macro';
import { getMe, listAccounts } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useOnline, useProfile } from '@/api';
import { LegalLinks } from '@/components/paywall/legal-links';
import { Row, RowGroup, Screen, Text } from '@/components/ui';
import { RELEASE } from '@/lib/release';

import { AccountRows } from './account-rows';
import { DisplayRows } from './display-rows';
import { NotificationRows } from './notification-rows';
import { askToSignOut } from './sign-out';
import { SubscriptionRows } from './subscription-rows';
import { TimezoneRows } from './timezone-rows';

export function SettingsScreen(): ReactElement | null {
  const me = useProfile().data;
  const isOnline = useOnline();
  if (!me) return null;
  return (
    <Screen title={t`Settings`} subtitle={me.email} reads={[getMe, listAccounts]}>
      <AccountRows />
      <NotificationRows me={me} />
      <TimezoneRows zone={me.resetTimezone} />
      <DisplayRows />
      <SubscriptionRows />
      <RowGroup label={t`Your sign-in`}>
        <Row icon={LogOut} title={t`Sign out`} trailing={null} onPress={() => askToSignOut(isOnline)} />
        <Row
          icon={Trash}
          tone="danger"
          title={t`Delete account`}
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
      <Text variant="caption" className="px-4 pt-2 text-center">
        {t`Trading Risk Guardian ${RELEASE} is a risk and discipline tool. It gives no advice or signals, is not a broker and holds no funds.`}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
