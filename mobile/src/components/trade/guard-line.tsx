import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

import { leftToLose, useIsStale, type KnownAccount } from '@/components/accounts';
import { Row, RowGroup } from '@/components/ui';
import { formatMoney } from '@/lib/format';

function roomText(account: KnownAccount): string {
  const room = leftToLose(account);
  if (!room) return t`No daily or overall limit is set`;
  const amount = formatMoney(room.amount, account.currency);
  return room.endsAtLine ? t`${amount} left before auto-protect` : t`${amount} left before a limit`;
}

/** Says nothing while no order can be placed, since its figure would be old or its promise empty. */
export function GuardLine({ account }: { account: KnownAccount }): ReactElement | null {
  const { armed } = account.rules;
  if (useIsStale(account) || account.mode === 'monitor') return null;
  return (
    <RowGroup>
      <Row
        icon={armed ? ShieldCheck : ShieldOff}
        tone={armed ? undefined : 'warning'}
        title={armed ? t`Orders placed here are checked` : t`Orders pass unchecked`}
        subtitle={roomText(account)}
        onPress={() => router.push('/rules')}
      />
    </RowGroup>
  );
}
