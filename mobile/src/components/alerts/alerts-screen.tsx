import { t } from '@lingui/core/macro';
import { listNotifications, type Notification } from '@risk-guardian/core/wire';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { usePages } from '@/api';
import { Timeline, TimelineEntry } from '@/components/activity/timeline';
import { EmptyStateCard, Screen } from '@/components/ui';

import { alertTone } from './alert-order';
import { markSeen } from './alert-queue';

const noteShown = (alerts: Notification[]): void => markSeen(alerts.filter(({ isSeen }) => !isSeen));

export function AlertsScreen(): ReactElement {
  const pages = usePages(listNotifications, { query: {} });
  return (
    <Screen title={t`Alerts`} back scroll={false}>
      <Timeline
        entries={pages.data?.pages.flatMap((page) => page.notifications)}
        pages={pages}
        onShown={noteShown}
        renderEntry={(alert) => (
          <TimelineEntry
            icon={Bell}
            tone={alertTone(alert)}
            title={alert.title}
            message={alert.body}
            at={alert.at}
          />
        )}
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
