import { plural, t } from '@lingui/core/macro';
import { listNotifications, markNotificationsSeen, type Notification } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useAccountPart, useProfile, useRead, useSocketEvent, useWrite } from '@/api';
import { Banner, Button, Sheet, Text, toast } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { deliverPush, push } from '@/lib/push';

import { alertTone } from './alert-entry';
import { enableSystemAlerts, sendPushToken } from './device';

const MOST_MISSED_SHOWN = 3;

function showBanner(alert: Notification): void {
  haptics.warning();
  toast({
    tone: alertTone(alert),
    title: alert.title,
    message: alert.body,
    isUrgent: alert.isUrgent,
    onPress: () => router.navigate('/alerts'),
  });
}

/** Shows alerts as they come, and on opening those that came while the app was closed. */
export function AlertHost(): ReactElement {
  const outsideApp = useProfile().data?.notifyByPush ?? false;
  const isArmed = useAccountPart(({ rules }) => rules.armed);
  const wasArmed = useRef(isArmed);
  const [bannerIds, setBannerIds] = useState<string[]>([]);
  const [dismissedId, setDismissedId] = useState(0);
  const unseen =
    useRead(listNotifications, { query: { only: 'unseen' } }, { persist: false, staleTime: 0 }).data
      ?.notifications ?? [];
  const { mutate: markSeen } = useWrite(markNotificationsSeen, { refreshes: [listNotifications] });

  const missed = unseen.filter(({ id }) => !bannerIds.includes(id) && Number(id) > dismissedId);
  const newestId = unseen[0]?.id;
  const allWereShown = missed.length === 0;

  useSocketEvent('notification', ({ notification }) => void deliverPush(notification, { outsideApp }));

  useEffect(() => {
    void sendPushToken();
    return push.onMessage((alert) => {
      if (AppState.currentState === 'background') return;
      setBannerIds((ids) => [...ids.slice(-99), alert.id]);
      showBanner(alert);
    });
  }, []);

  useEffect(() => {
    if (newestId !== undefined && allWereShown) markSeen({ body: { upToId: newestId } });
  }, [newestId, allWereShown, markSeen]);

  useEffect(() => {
    // Arming is the moment when it is plain why the app asks for permission.
    if (isArmed && wasArmed.current === false && outsideApp) void enableSystemAlerts();
    wasArmed.current = isArmed;
  }, [isArmed, outsideApp]);

  const dismiss = (): void => setDismissedId(Number(newestId ?? dismissedId));
  const urgentFirst = [...missed].sort((a, b) => Number(b.isUrgent) - Number(a.isUrgent));
  const hiddenCount = missed.length - MOST_MISSED_SHOWN;
  return (
    <Sheet title={t`While you were away`} open={!allWereShown} onClose={dismiss}>
      {urgentFirst.slice(0, MOST_MISSED_SHOWN).map((alert) => (
        <Banner key={alert.id} tone={alertTone(alert)} title={alert.title} message={alert.body}>
          <Text variant="caption">{formatDateTime(alert.at)}</Text>
        </Banner>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption">
          {plural(hiddenCount, { one: '# more is under Alerts.', other: '# more are under Alerts.' })}
        </Text>
      )}
      <Button label={t`Got it`} onPress={dismiss} />
    </Sheet>
  );
}
