import { worstFirst, type Notification, type NotificationKind } from '@risk-guardian/core/wire';

import type { Tone } from '@/components/ui';

/** Good news, with the kinds of a later alert that take it back. */
const UNDONE_BY: Partial<Record<NotificationKind, NotificationKind[]>> = {
  protectionRestored: ['unprotected', 'closeFailing', 'protectionEnded', 'displaced'],
  linkRestored: ['unprotected', 'protectionEnded', 'displaced'],
  closeCompleted: ['closeFailing'],
  passed: [],
};

export function alertTone({ kind, isUrgent }: Notification): Tone {
  if (kind === 'linkRestored') return 'accent';
  if (kind in UNDONE_BY) return 'success';
  return isUrgent ? 'danger' : 'warning';
}

function undoes(later: Notification, alert: Notification): boolean {
  const isLater =
    later.accountId === alert.accountId && (later.at - alert.at || Number(later.id) - Number(alert.id)) > 0;
  return isLater && (UNDONE_BY[alert.kind]?.includes(later.kind) ?? false);
}

/** Worst first, and without good news that no longer holds, which would otherwise have the last word. */
export function inShowingOrder(alerts: readonly Notification[]): Notification[] {
  return alerts.filter((alert) => !alerts.some((later) => undoes(later, alert))).sort(worstFirst);
}

/** Those of `alerts` that have been dealt with once `shown` have been. */
export function settledBy(shown: readonly Notification[], alerts: readonly Notification[]): Notification[] {
  return alerts.filter((alert) => shown.some((one) => one === alert || undoes(one, alert)));
}
