import { t } from '@lingui/core/macro';
import type { AccountStatus } from '@risk-guardian/core/wire';

import type { Tone } from '@/components/ui';

export function describeStatus(status: AccountStatus): { label: string; tone: Tone } {
  switch (status) {
    case 'connecting':
      return { label: t`Connecting`, tone: 'warning' };
    case 'deployed':
      return { label: t`Deploying`, tone: 'warning' };
    case 'connected':
      return { label: t`Connected`, tone: 'success' };
    case 'disconnected':
      return { label: t`Disconnected`, tone: 'danger' };
    case 'failed':
      return { label: t`Failed`, tone: 'danger' };
  }
}
