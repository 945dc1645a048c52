import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastCard } from '@/components/ui';
import { haptics } from '@/lib/haptics';

import { alertTone, inShowingOrder, settledBy } from './alert-order';
import { markSeen, putAside, useAlertQueue } from './alert-queue';

const SHOWN_FOR_MS = 5000;

/** The worst waiting alert. A worse one takes its place, and it then waits for another turn. */
export function AlertBanner(): ReactElement | null {
  const waiting = useAlertQueue((queue) => queue.waiting);
  const [alert] = inShowingOrder(waiting);
  const finish = (): void => markSeen(settledBy(alert ? [alert] : [], waiting));
  const onTimeUp = useEffectEvent(finish);

  useEffect(() => {
    if (!alert) return;
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.body}`);
    const timer = setTimeout(onTimeUp, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert) return null;
  const openAlerts = (): void => {
    markSeen([alert]);
    putAside(waiting);
    router.navigate('/alerts');
  };
  return (
    <ToastCard
      tone={alertTone(alert)}
      title={alert.title}
      message={alert.body}
      onPress={openAlerts}
      onDismiss={finish}
    />
  );
}
