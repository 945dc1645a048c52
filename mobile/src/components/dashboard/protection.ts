import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';

import type { Tone } from '@/components/ui';

interface Protection {
  tone: Tone;
  title: string;
  detail: string;
  /** The way to mend it. */
  remedy?: { label: string; href: '/rules' | '/rules?preset=1' | '/connection' | '/connection?password=1' };
}

function reportedProtection({ protection, isLive, failure, warnings }: AccountView): Protection {
  const connection = { label: t`View connection`, href: '/connection' } as const;
  if (failure)
    return { tone: 'danger', title: t`Not protected`, detail: failure.message, remedy: connection };
  if (protection === 'unprotected' || !isLive) {
    const detail =
      warnings.find(({ code }) => code === 'unprotected')?.message ??
      t`The broker link is down. Watch your positions in MetaTrader.`;
    return { tone: 'danger', title: t`Not protected`, detail, remedy: connection };
  }
  switch (protection) {
    case 'protected':
      return { tone: 'success', title: t`Protected`, detail: t`Auto-protect is watching every tick.` };
    case 'noLimits':
      return {
        tone: 'warning',
        title: t`No limits set`,
        detail: t`The guard has nothing to enforce yet.`,
        remedy: { label: t`Pick a preset`, href: '/rules?preset=1' },
      };
    case 'autoProtectOff':
      return {
        tone: 'warning',
        title: t`Auto-protect is off`,
        detail: t`Nothing closes your positions before a limit.`,
        remedy: { label: t`Open rules`, href: '/rules' },
      };
    case 'monitorOnly':
      return {
        tone: 'warning',
        title: t`Monitor only`,
        detail: t`The investor password allows alerts, but no orders or auto-close.`,
        remedy: { label: t`Enter the master password`, href: '/connection?password=1' },
      };
  }
}

/** The answer to "am I protected?". Out of touch with the server, the app does not claim to know. */
export function describeProtection(account: AccountView, contact: 'live' | 'awaited' | 'lost'): Protection {
  const reported = reportedProtection(account);
  if (contact === 'live') return reported;
  const lastKnown = reported.title;
  return {
    tone: 'muted',
    title: contact === 'lost' ? t`Status unknown` : t`Checking`,
    detail: t`When last seen: ${lastKnown}.`,
  };
}
