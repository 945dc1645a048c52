import { t } from '@lingui/core/macro';
import type { Decimal } from '@risk-guardian/core/values';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/ui';
import { formatMoney } from '@/lib/format';

interface GuardLineProps {
  isArmed: boolean;
  /** What can still be lost under the nearer limit. */
  left: Decimal | null;
  currency: string;
}

export function GuardLine({ isArmed, left, currency }: GuardLineProps): ReactElement {
  const amount = left && formatMoney(left, currency);
  return (
    <RowGroup>
      <Row
        icon={isArmed ? ShieldCheck : ShieldOff}
        tone={isArmed ? undefined : 'warning'}
        title={isArmed ? t`Orders are checked` : t`Orders pass unchecked`}
        subtitle={amount ? t`${amount} left before a limit` : t`No loss limit is set`}
        onPress={() => router.push('/rules')}
      />
    </RowGroup>
  );
}
