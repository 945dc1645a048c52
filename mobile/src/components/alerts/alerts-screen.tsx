import { t } from '@lingui/core/macro';
import { listNotifications } from '@risk-guardian/core/wire';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { usePages } from '@/api';
import { Timeline } from '@/components/activity/timeline';
import { EmptyStateCard, Screen } from '@/components/ui';

import { AlertEntry } from './alert-entry';

export function AlertsScreen(): ReactElement {
  const pages = usePages(listNotifications, { query: {} });
  return (
    <Screen title={t`Alerts`} back scroll={false}>
      <Timeline
        entries={pages.data?.pages.flatMap((page) => page.notifications)}
        pages={pages}
        renderEntry={(alert) => <AlertEntry alert={alert} />}
        empty={
          <EmptyStateCard
            icon={Bell}
            title={t`No alerts`}
            message={t`You are told here of every auto-close and lockout, and whenever protection is lost.`}
          />
        }
      />
    </Screen>
  );
}
