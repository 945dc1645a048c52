import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useOnline } from '@/api';
import { describeStatus } from '@/components/accounts';
import { Badge, Row } from '@/components/ui';
import { formatDuration } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

interface LinkRowProps {
  account: AccountView;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** The state of the link to the broker, with the age of its last tick. */
export function LinkRow({ account: { status, lastTickAt }, ...row }: LinkRowProps): ReactElement {
  const now = useServerNow();
  const online = useOnline();
  const age = lastTickAt === null ? null : formatDuration(now - lastTickAt);
  return (
    <Row
      title={t`Broker link`}
      subtitle={age === null ? t`No tick yet` : t`Last tick ${age} ago`}
      trailing={online ? <Badge {...describeStatus(status)} /> : <Badge label={t`Unknown`} />}
      {...row}
    />
  );
}
