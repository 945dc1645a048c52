import { t } from '@lingui/core/macro';
import { protectionOf, type Protection, type ProtectionReason } from '@risk-guardian/core/protection';
import type { AccountView } from '@risk-guardian/core/wire';

import { useOnline } from '@/api';
import { useReachability } from '@/api/reachability';
import type { Tone } from '@/components/ui';
import { formatDateTime } from '@/lib/format';

interface ProtectionWord {
  title: string;
  tone: Tone;
}

/** The server's reasons, worst first. It waits before it reports a lost link, and the app does not. */
export function reasonsOf({ protectionReasons, isLive, failure }: AccountView): ProtectionReason[] {
  const isExplained = protectionReasons.some(({ code }) => code === 'linkDown' || code === 'lapsed');
  if (!failure && (isLive || isExplained)) return protectionReasons;
  const link = { code: 'linkDown', message: failure?.message ?? t`The broker link is down.` } as const;
  const others = protectionReasons.filter(({ code }) => code !== 'linkDown');
  const breaches = others.filter((reason) => protectionOf([reason]) === 'breached');
  return [...breaches, link, ...others.slice(breaches.length)];
}

function wordFor(protection: Protection, reasons: readonly ProtectionReason[]): ProtectionWord {
  switch (protection) {
    case 'breached': {
      // An edit can put a floor above equity, and that is no breach.
      const isLogged = reasons.some(({ code }) => code === 'breach');
      return { title: isLogged ? t`Limit breached` : t`Below a floor`, tone: 'danger' };
    }
    case 'unprotected':
      return { title: t`Not protected`, tone: 'danger' };
    case 'monitorOnly':
      return { title: t`Monitor only`, tone: 'warning' };
    case 'noLimits':
      return { title: t`No limits set`, tone: 'warning' };
    case 'autoProtectOff':
      return { title: t`Auto-protect is off`, tone: 'warning' };
    case 'partly':
      return { title: t`Partly protected`, tone: 'warning' };
    case 'protected':
      return { title: t`Protected`, tone: 'success' };
  }
}

/** How protected the account was when the server last said. Every screen takes its word from here. */
function protectionWord(account: AccountView): ProtectionWord {
  const reasons = reasonsOf(account);
  return wordFor(reasons === account.protectionReasons ? account.protection : protectionOf(reasons), reasons);
}

export function lastKnownProtection(account: AccountView): string {
  const when = formatDateTime(account.serverTime);
  const word = protectionWord(account).title;
  return t`When last seen, ${when}: ${word}.`;
}

/** Whether the account's figures are only the last ones known, for want of the server or of the broker. */
export function useIsStale({ isLive }: Pick<AccountView, 'isLive'>): boolean {
  const isCaughtUp = useReachability((state) => state.isCaughtUp);
  return !(useOnline() && isCaughtUp && isLive);
}

interface ProtectionStatus extends ProtectionWord {
  detail: string;
  /** False while the server is out of reach, or has not answered since the launch. */
  isCurrent: boolean;
}

/** The answer to "am I protected?". Out of touch with the server, the app does not claim to know. */
export function useProtectionStatus(account: AccountView): ProtectionStatus {
  const isOnline = useOnline();
  const isCaughtUp = useReachability((state) => state.isCaughtUp);
  if (!isOnline || !isCaughtUp) {
    const title = isOnline ? t`Checking` : t`Status unknown`;
    return { title, tone: 'muted', detail: lastKnownProtection(account), isCurrent: false };
  }
  const word = protectionWord(account);
  const allIsWell = word.tone === 'success' ? t`Auto-protect is watching every tick.` : '';
  return { ...word, detail: reasonsOf(account)[0]?.message ?? allIsWell, isCurrent: true };
}
