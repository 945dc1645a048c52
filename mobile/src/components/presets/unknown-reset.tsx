import { t } from '@lingui/core/macro';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { Firm } from '@risk-guardian/core/wire';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { zoneLabel } from '@/lib/format';

export function UnknownReset({ firm, rules }: { firm: Firm; rules: RuleSet }): ReactElement | null {
  if (firm.reset) return null;
  const clock = `${rules.resetTime} ${zoneLabel(rules.resetTimezone)}`;
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t`Set the reset time yourself`}
      message={t`This preset does not know when your firm’s day starts. Yours starts at ${clock}: make it match your firm’s dashboard before you trade.`}
    />
  );
}
