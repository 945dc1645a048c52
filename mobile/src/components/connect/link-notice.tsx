import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { hasLapsed } from '@/api';
import { Banner } from '@/components/ui';

interface LinkNoticeProps {
  account: AccountView;
  onNewPassword: () => void;
}

/** What stands between a connected account and full access, if anything does. */
export function LinkNotice({ account, onNewPassword }: LinkNoticeProps): ReactElement | null {
  const { status, mode, newPassword } = account;
  if (hasLapsed(account)) {
    return (
      <Banner
        tone="danger"
        title={t`Not protected`}
        message={t`Your subscription has lapsed. The account reconnects when you renew; until then, manage open positions in MetaTrader.`}
      />
    );
  }
  if (status === 'disconnected') {
    return (
      <Banner
        tone="danger"
        title={t`Not protected`}
        message={t`The link to your broker is down. Manage open positions in MetaTrader until it is back.`}
      />
    );
  }
  if (status !== 'connected') return null;
  if (newPassword?.status === 'checking') {
    return (
      <Banner
        title={t`Checking the new password`}
        message={t`This can take a few minutes, and goes on if you close the app. Your current password stays in use meanwhile.`}
      />
    );
  }
  if (newPassword?.status === 'refused') {
    const reason = newPassword.failure.message;
    return (
      <Banner
        tone="warning"
        title={t`Your password was not changed`}
        message={t`${reason} The account is still connected with the earlier one.`}
        action={{ label: t`Try again`, onPress: onNewPassword }}
      />
    );
  }
  if (mode !== 'monitor') return null;
  return (
    <Banner
      tone="warning"
      icon={Eye}
      title={t`Connected with the investor password`}
      message={t`The guard can alert you, but cannot place orders or close positions. If you entered the master password, your broker has turned trading off.`}
      action={{ label: t`Enter the master password`, onPress: onNewPassword }}
    />
  );
}
