import { t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { listAccounts, removeAccount, type AccountView } from '@risk-guardian/core/wire';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { accountLabel, call, failureMessage, refresh, useAccount, useOnline } from '@/api';
import { MonitorBanner, WithAccount } from '@/components/accounts';
import { Banner, Button, confirm, goBack, Row, RowGroup, Screen, toast } from '@/components/ui';
import { formatDateTime } from '@/lib/format';

import { FailureHelp } from './failure-help';
import { LinkRow } from './link-row';
import { PasswordSheet } from './password-sheet';
import { Progress } from './progress';

/** With `password` in its address, it opens asking for one. */
export function ConnectionScreen(): ReactElement {
  const account = useAccount();
  return (
    <Screen title={t`Connection`} subtitle={account && accountLabel(account)} back>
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
    toast({ tone: 'danger', title: t`The account was not removed`, message: failureMessage(error) });
  }
}

function Connection({ account }: { account: AccountView }): ReactElement {
  const { password } = useLocalSearchParams();
  const [askingPassword, setAskingPassword] = useState(password !== undefined);
  // A trader who watched it connect keeps the steps on screen, ticked.
  const [isSettingUp] = useState(account.status !== 'connected' || account.protection === 'noLimits');
  const online = useOnline();
  const { status, failure, mode, rules, limits, serverTime } = account;
  const lockEnd =
    rules.lockedUntil !== null && isLocked(rules, serverTime) && formatDateTime(rules.lockedUntil);
  const needsRules = !limits.dailyLoss && !limits.drawdown;

  return (
    <>
      {failure && (
        <FailureHelp account={account} failure={failure} onNewPassword={() => setAskingPassword(true)} />
      )}
      {status === 'disconnected' && (
        <Banner
          tone="danger"
          title={t`Not protected`}
          message={t`The link to your broker is down. Manage open positions in MetaTrader until it is back.`}
        />
      )}
      {status === 'connected' && <MonitorBanner onEnterPassword={() => setAskingPassword(true)} />}
      {(status === 'connecting' || status === 'deployed' || (status === 'connected' && isSettingUp)) && (
        <Progress status={status} />
      )}
      {status === 'connected' && needsRules && (
        <Button label={t`Choose your rules`} onPress={() => router.replace('/rules?preset=1')} />
      )}
      <RowGroup label={t`Account`}>
        <LinkRow account={account} />
        <Row title={t`Platform`} value={account.platform} />
        <Row title={t`Server`} value={account.server} />
        {mode !== null && (
          <Row
            title={t`Access`}
            subtitle={mode === 'trade' ? t`Master password` : t`Investor password`}
            value={mode === 'trade' ? t`Full` : t`Monitor only`}
          />
        )}
      </RowGroup>
      <RowGroup
        footnote={
          lockEnd ? t`Rules are locked until ${lockEnd}, so the account cannot be removed.` : undefined
        }
      >
        {account.connectedAt !== null && (
          <Row
            icon={KeyRound}
            title={t`Enter a new password`}
            disabled={!online}
            onPress={() => setAskingPassword(true)}
          />
        )}
        <Row
          icon={Trash}
          tone="danger"
          title={t`Remove account`}
          trailing={null}
          disabled={!online || Boolean(lockEnd)}
          onPress={() => askToRemove(account)}
        />
      </RowGroup>
      <PasswordSheet accountId={account.id} open={askingPassword} onClose={() => setAskingPassword(false)} />
    </>
  );
}
