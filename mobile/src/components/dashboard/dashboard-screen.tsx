import { t } from '@lingui/core/macro';
import { big } from '@risk-guardian/core/values';
import { getBalanceCurve, listAccounts } from '@risk-guardian/core/wire';
import { useDeferredValue, type ReactElement } from 'react';

import { AccountSwitcher, WithAccount, type KnownAccount } from '@/components/accounts';
import { ActivityReadAhead } from '@/components/activity/event-pages';
import { SandboxEntry } from '@/components/sandbox';
import { Banner, Screen } from '@/components/ui';

import { AccountFigures } from './account-figures';
import { BalanceCard } from './balance-card';
import { ChallengeCard, PassedCard } from './challenge-card';
import { ComingUp } from './coming-up';
import { LockoutsCard } from './lockouts-card';
import { PayoutCard } from './payout-card';
import { ProtectionCard } from './protection-card';
import { RoomCard } from './room-card';
import { Shortcuts } from './shortcuts';
import { TodayRows } from './today-rows';

const READS = [listAccounts, getBalanceCurve];

/** Other parts of the screen say these. */
const PLACED_WARNINGS = ['newsUnknown', 'unprotected', 'positionWithoutStop'];

export function DashboardScreen(): ReactElement {
  return (
    <Screen title={t`Dashboard`} actions={<AccountSwitcher />} reads={READS}>
      <WithAccount>{(account) => <Dashboard account={account} />}</WithAccount>
    </Screen>
  );
}

function Dashboard({ account }: { account: KnownAccount }): ReactElement {
  const { rules, lockouts } = account;
  const warnings = account.warnings.filter(({ code }) => !PLACED_WARNINGS.includes(code));
  // What lies below the first screen waits for the first paint.
  const isPainted = useDeferredValue(true, false);
  return (
    <>
      <ProtectionCard account={account} />
      <RoomCard account={account} />
      {warnings.map(({ code, message }) => (
        <Banner key={message} tone={code === 'stillClosing' ? 'danger' : 'warning'} message={message} />
      ))}
      {account.challenge?.isPassed && (
        <PassedCard isArmed={rules.armed} hasNextPhase={account.nextPresetId !== null} />
      )}
      {lockouts.length > 0 && <LockoutsCard lockouts={lockouts} isArmed={rules.armed} />}
      <Shortcuts />
      <AccountFigures account={account} />
      {isPainted && <SandboxEntry account={account} />}
      {isPainted && <Progress account={account} />}
    </>
  );
}

/** Hand-set rules do not say whether the account is funded, so there it takes a profit to speak of payouts. */
function isFunded({ challenge, nextPresetId, safePayout, rules }: KnownAccount): boolean {
  return !challenge && nextPresetId === null && (rules.presetId !== null || big(safePayout ?? 0).gt(0));
}

function Progress({ account }: { account: KnownAccount }): ReactElement {
  const { id, currency, balance, rules, challenge, safePayout, drawdownFloor, resetsAt } = account;
  const mark = [balance, drawdownFloor, resetsAt, rules.startBalance, rules.phaseTarget].join();
  return (
    <>
      <BalanceCard accountId={id} currency={currency} balance={balance} mark={mark} />
      {challenge && <ChallengeCard challenge={challenge} rules={rules} currency={currency} />}
      {safePayout !== null && isFunded(account) && (
        <PayoutCard amount={safePayout} afterPayout={rules.afterPayout} currency={currency} />
      )}
      <ComingUp
        nextClose={account.nextClose}
        blackouts={account.blackouts}
        hasBlackoutRule={rules.newsBlackoutMinutes !== null}
        isCalendarKnown={!account.protectionReasons.some(({ code }) => code === 'newsUnknown')}
        resetsAt={resetsAt}
      />
      <TodayRows account={account} />
      <ActivityReadAhead accountId={id} />
    </>
  );
}
