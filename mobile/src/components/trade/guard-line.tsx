import { t } from '@lingui/core/macro';
import { whyNoRoom } from '@risk-guardian/core/orders';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

import { leftToLose, type KnownAccount } from '@/components/accounts';
import { Row, RowGroup } from '@/components/ui';
import { formatMoney } from '@/lib/format';

function roomText(account: KnownAccount): string {
  const { equity, equityAtStops, rules, currency } = account;
  const noRoom = rules.armed && equity && equityAtStops && whyNoRoom({ ...account, equity, equityAtStops });
  if (noRoom) return noRoom;
  const room = leftToLose(account);
  if (!room) return t`No loss limit is in force`;
  const amount = formatMoney(room.amount, currency);
  return room.endsAtLine ? t`${amount} left before auto-protect` : t`${amount} left before a limit`;
}

export function GuardLine({ account }: { account: KnownAccount }): ReactElement {
  const { armed } = account.rules;
  return (
    <RowGroup>
      <Row
        icon={armed ? ShieldCheck : ShieldOff}
        tone={armed ? undefined : 'warning'}
        title={armed ? t`Orders are checked` : t`Orders pass unchecked`}
        subtitle={roomText(account)}
        onPress={() => router.push('/rules')}
      />
    </RowGroup>
  );
}
