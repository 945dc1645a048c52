import { t } from '@lingui/core/macro';
import { getCoach, listAccounts, listIfThenPlans, listInsights, listReviews } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';

import { useRefreshOnChange } from '@/api';
import { AccountSwitcher, WithAccount, type KnownAccount } from '@/components/accounts';
import { Screen, ChoiceBar } from '@/components/ui';

import { Insights } from './insights';
import { Plans } from './plans';
import { Reviews } from './reviews';
import { TiltCard } from './tilt-card';

const READS = [listAccounts, getCoach, listReviews, listIfThenPlans, listInsights];

export function CoachScreen(): ReactElement {
  return (
    <Screen title={t`Coach`} actions={<AccountSwitcher />} reads={READS}>
      <WithAccount>{(account) => <Coach account={account} />}</WithAccount>
    </Screen>
  );
}

function Coach({ account }: { account: KnownAccount }): ReactElement {
  const { id, currency, balance, tradesToday, lockouts, rules, resetsAt } = account;
  const [section, setSection] = useState<'reviews' | 'plans' | 'patterns'>('reviews');
  const mark = JSON.stringify([balance, tradesToday, lockouts, rules, resetsAt]);
  useRefreshOnChange(mark, getCoach, listReviews, listInsights);

  return (
    <>
      <TiltCard accountId={id} />
      <ChoiceBar
        label={t`Section`}
        value={section}
        onChange={setSection}
        options={[
          { value: 'reviews', label: t`Reviews` },
          { value: 'plans', label: t`Plans` },
          { value: 'patterns', label: t`Patterns` },
        ]}
      />
      {section === 'reviews' && <Reviews account={account} />}
      {section === 'plans' && <Plans />}
      {section === 'patterns' && <Insights accountId={id} currency={currency} />}
    </>
  );
}
