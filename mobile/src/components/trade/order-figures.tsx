import { t } from '@lingui/core/macro';
import type { Verdict } from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

const UNKNOWN = '–';

interface FigureProps {
  label: string;
  value: string;
  isAtFault?: boolean;
  isWide?: boolean;
}

function Figure({ label, value, isAtFault, isWide }: FigureProps): ReactElement {
  return (
    <Stat label={label} className={isWide ? 'flex-[1.15] gap-0' : 'gap-0'}>
      <Text variant="strong" tone={isAtFault ? 'danger' : 'default'} className="tabular-nums">
        {value}
      </Text>
    </Stat>
  );
}

function largestText(largest: Decimal | null): string {
  if (largest === null) return UNKNOWN;
  const lots = formatLots(largest);
  return big(largest).isZero() ? t`None` : t`${lots} lots`;
}

interface OrderFiguresProps {
  verdict: Verdict | null;
  currency: string;
  /** Takes the place of the largest size. */
  offer?: ReactNode;
}

export function OrderFigures({ verdict, currency, offer }: OrderFiguresProps): ReactElement {
  const { risk, rewardToRisk, reason = null, maxAllowedVolume = null } = verdict ?? {};
  const percent = risk && big(risk.pct).toFixed(2);
  return (
    <View role="group" aria-label={t`Order figures`} className="min-h-11 flex-row items-center gap-2">
      <Figure
        isWide
        label={percent ? t`Risk ${percent}%` : t`Risk`}
        value={risk ? formatMoney(risk.amount, currency) : UNKNOWN}
        isAtFault={reason === 'risk' || reason === 'drawdown'}
      />
      <Figure label={t`Reward:risk`} value={rewardToRisk ?? UNKNOWN} isAtFault={reason === 'rr'} />
      {offer ?? <Figure label={t`Largest size`} value={largestText(maxAllowedVolume)} />}
    </View>
  );
}
