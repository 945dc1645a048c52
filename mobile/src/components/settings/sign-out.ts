import { t } from '@lingui/core/macro';

import { leaveSession } from '@/api';
import { confirm } from '@/components/ui';

/** It promises no protection: whether there is any is the Dashboard's to say. */
export async function askToSignOut(isOnline: boolean): Promise<void> {
  const signsOut = await confirm({
    title: t`Sign out?`,
    message: isOnline
      ? t`Your rules and accounts stay on the server as they are. This phone forgets your data and unsaved notes, and gets no more alerts.`
      : t`This phone forgets your data, unsaved notes and unsent rule changes now. Alerts may still reach it until the app is next online and can tell the server.`,
    confirmLabel: t`Sign out`,
  });
  if (signsOut) leaveSession();
}
