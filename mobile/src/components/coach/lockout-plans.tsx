import { t } from '@lingui/core/macro';
import { plansFor } from '@risk-guardian/core/coach';
import type { Lockout } from '@risk-guardian/core/limits';
import { listIfThenPlans } from '@risk-guardian/core/wire';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useRead } from '@/api';
import { Banner } from '@/components/ui';

/** The trader's if-then plans for these running lockouts, each once. */
export function LockoutPlans({ lockouts }: { lockouts: readonly Lockout[] }): ReactElement[] {
  const plans = useRead(listIfThenPlans, {}, { enabled: lockouts.length > 0 }).data?.plans ?? [];
  const due = new Set(lockouts.flatMap((lockout) => plansFor(plans, { reason: 'lockout', lockout })));
  return [...due].map((plan) => (
    <Banner key={plan.id} icon={ListChecks} title={t`Your plan`} message={plan.action} />
  ));
}
