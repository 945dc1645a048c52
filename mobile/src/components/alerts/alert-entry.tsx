import type { Notification } from '@risk-guardian/core/wire';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { TimelineEntry } from '@/components/activity/timeline';
import type { Tone } from '@/components/ui';

export function alertTone({ kind, isUrgent }: Notification): Tone {
  if (kind === 'protectionRestored') return 'success';
  return isUrgent ? 'danger' : 'warning';
}

export function AlertEntry({ alert }: { alert: Notification }): ReactElement {
  return (
    <TimelineEntry
      icon={Bell}
      tone={alertTone(alert)}
      title={alert.title}
      message={alert.body}
      at={alert.at}
    />
  );
}
