import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { discardWaitingEdits, dismissRefusedEdits, useQueuedEdits } from '@/api/rule-queue';
import { Banner } from '@/components/ui';

/** What became of the edits made offline. */
export function QueueNotices({ accountId }: { accountId: string }): ReactElement {
  const queue = useQueuedEdits();
  const waiting = queue.waiting.filter((edit) => edit.accountId === accountId);
  const refused = queue.refused.filter((edit) => edit.accountId === accountId);
  return (
    <>
      {refused.length > 0 && (
        <Banner
          tone="danger"
          title={t`Refused when it reached the server`}
          message={refused.map(({ text, why }) => `${text}. ${why}`).join('\n')}
          action={{ label: t`Got it`, onPress: () => dismissRefusedEdits(accountId) }}
        />
      )}
      {waiting.length > 0 && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t`Waiting for a connection, not yet in force`}
          message={waiting.map(({ text }) => text).join('\n')}
          action={{ label: t`Discard`, onPress: () => discardWaitingEdits(accountId) }}
        />
      )}
    </>
  );
}
