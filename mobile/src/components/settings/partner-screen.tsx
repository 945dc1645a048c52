import { t } from '@lingui/core/macro';
import { getPartner } from '@risk-guardian/core/wire';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useRead } from '@/api';
import { PartnerCard } from '@/components/discipline/partner-card';
import { EmptyStateCard, Screen } from '@/components/ui';

/** Removing the partner needs no subscription, so it has a place outside Discipline. */
export function PartnerScreen(): ReactElement {
  const { data } = useRead(getPartner, {});
  return (
    <Screen back title={t`Partner`} reads={[getPartner]}>
      {data?.partner === null ? (
        <EmptyStateCard
          icon={Users}
          title={t`You have no partner`}
          message={t`Nobody is mailed about your trading.`}
        />
      ) : (
        <PartnerCard />
      )}
    </Screen>
  );
}
