import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/connect/link-row';
import { Row, RowGroup } from '@/components/ui';

export function TodayRows({ account }: { account: AccountView }): ReactElement {
  const { tradesToday } = account;
  const most = account.rules.maxTradesPerDay;
  return (
    <RowGroup>
      <Row
        icon={ArrowLeftRight}
        title={t`Trades today`}
        value={most === null ? String(tradesToday) : t`${tradesToday} of ${most}`}
      />
      <LinkRow account={account} icon={RadioTower} onPress={() => router.push('/connection')} />
    </RowGroup>
  );
}
