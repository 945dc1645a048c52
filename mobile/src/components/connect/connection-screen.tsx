import { t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { listAccounts, removeAccount, type AccountView } from '@risk-guardian/core/wire';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { accountLabel, call, refresh, useAccount, useOnline } from '@/api';
import { WithAccount } from '@/components/accounts';
import { Button, confirm, goBack, Row, RowGroup, Screen, toast, toastFailure } from '@/components/ui';

import { DetailRows } from './detail-rows';
import { FailureHelp } from './failure-help';
import { LinkNotice } from './link-notice';
import { LinkRow } from './link-row';
import { PasswordSheet } from './password-sheet';
import { Progress } from './progress';

/** With `password` in its address, it opens asking for one. */
export function ConnectionScreen(): ReactElement {
  const account = useAccount();
  return (
    <Screen title={t`Connection`} subtitle={account && accountLabel(account)} reads={[listAccounts]} back>
      {account ? <Connection key={account.id} account={account} /> : <WithAccount>{() => null}</WithAccount>}
    </Screen>
  );
}

async function askToRemove(account: AccountView): Promise<void> {
  const name = accountLabel(account);
  const confirmed = await confirm({
    title: t`Remove this account?`,
    message: t`The guard stops watching ${name}, and its rules, journal and log are deleted. Open positions stay open at the broker.`,
    confirmLabel: t`Remove`,
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await call(removeAccount, { params: { accountId: account.id } });
    goBack();
    await refresh(listAccounts);
    toast({ title: t`Account removed` });
  } catch (error) {
    toastFailure(t`The account was not removed`, error);
  }
}

function Connection({ account }: { account: AccountView }): ReactElement {
  const { password } = useLocalSearchParams();
  const [askingPassword, setAskingPassword] = useState(password !== undefined);
  // A trader who watched it connect keeps the steps on screen, ticked.
  const [isSettingUp] = useState(account.status !== 'connected' || account.protection === 'noLimits');
  const online = useOnline();
  const { status, failure, mode, newPassword, rules, limits, serverTime } = account;
  const locked = isLocked(rules, serverTime);
  const keepsPassword =
    newPassword?.status === 'checking' || (locked && status === 'connected' && mode === 'trade');
  const needsRules = !limits.dailyLoss && !limits.drawdown;

  return (
    <>
      {failure && (
        <FailureHelp account={account} failure={failure} onNewPassword={() => setAskingPassword(true)} />
      )}
      <LinkNotice account={account} onNewPassword={() => setAskingPassword(true)} />
      {(status === 'connecting' || status === 'deployed' || (status === 'connected' && isSettingUp)) && (
        <Progress status={status} />
      )}
      {status === 'connected' && needsRules && (
        <Button label={t`Choose your rules`} onPress={() => router.replace('/rules?preset=1')} />
      )}
      <RowGroup label={t`Link`}>
        <LinkRow account={account} />
        {mode !== null && (
          <Row
            title={t`Access`}
            subtitle={mode === 'trade' ? t`Master password` : t`Investor password`}
            value={mode === 'trade' ? t`Full` : t`Monitor only`}
          />
        )}
      </RowGroup>
      <DetailRows account={account} />
      <RowGroup
        footnote={
          locked
            ? t`While the rules are locked, the account cannot be removed, nor a master password that works replaced.`
            : undefined
        }
      >
        {account.connectedAt !== null && (
          <Row
            icon={KeyRound}
            title={t`Enter a new password`}
            disabled={!online || keepsPassword}
            onPress={() => setAskingPassword(true)}
          />
        )}
        <Row
          icon={Trash}
          tone="danger"
          title={t`Remove account`}
          trailing={null}
          disabled={!online || locked}
          onPress={() => askToRemove(account)}
        />
      </RowGroup>
      <PasswordSheet account={account} open={askingPassword} onClose={() => setAskingPassword(false)} />
    </>
  );
}
