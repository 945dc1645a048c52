import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { formatDateTime } from '@/lib/format';

import { alertTone, inShowingOrder, settledBy } from './alert-order';
import { markSeen, putAside, useAlertQueue, useUnseenAlerts } from './alert-queue';

const SHOWN_AT_FIRST = 3;
const SHOWN_ON_REQUEST = 20;

/** The alerts that came while the app was closed, worst first. Those left folded away stay unseen. */
export function MissedAlerts(): ReactElement {
  const { waiting, doneIds } = useAlertQueue();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const missed = useUnseenAlerts().filter(
    ({ id }) => !doneIds.includes(id) && !waiting.some((alert) => alert.id === id),
  );
  const ordered = inShowingOrder(missed);
  const shown = ordered.slice(0, count);
  const moreCount = Math.min(SHOWN_ON_REQUEST, ordered.length - shown.length);

  const dismiss = (): void => {
    markSeen(settledBy(shown, missed));
    putAside(missed);
    setCount(SHOWN_AT_FIRST);
  };

  return (
    <Sheet title={t`While you were away`} open={shown.length > 0} onClose={dismiss}>
      {shown.map((alert) => (
        <Banner key={alert.id} tone={alertTone(alert)} title={alert.title} message={alert.body}>
          <Text variant="caption">{formatDateTime(alert.at)}</Text>
        </Banner>
      ))}
      {moreCount > 0 && (
        <Button
          small
          variant="ghost"
          label={plural(moreCount, { one: 'Show # more alert', other: 'Show # more alerts' })}
          onPress={() => setCount(count + moreCount)}
        />
      )}
      <Button label={t`Got it`} onPress={dismiss} />
    </Sheet>
  );
}
