import { listAccounts } from '@risk-guardian/core/wire';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useProfile, useRead, useSocketEvent } from '@/api';
import { useAmountHiding } from '@/components/ui';
import { deliverPush, push } from '@/lib/push';

import { emptyAlertQueue, queueAlert } from './alert-queue';
import { enableSystemAlerts, sendPushToken } from './device';
import { MissedAlerts } from './missed-alerts';

/** Takes alerts in as they come, and on opening shows those that came while the app was closed. */
export function AlertHost(): ReactElement {
  const outsideApp = useProfile().data?.notifyByPush ?? false;
  const hideAmounts = useAmountHiding();
  const isAnyArmed = useRead(
    listAccounts,
    {},
    { select: ({ accounts }) => accounts.some(({ rules }) => rules.armed) },
  ).data;
  // With the guard armed it is plain why the app asks, whether it was armed here or on another phone.
  const asksPermission = outsideApp && isAnyArmed === true;

  useSocketEvent(
    'notification',
    ({ notification }) => void deliverPush(notification, { outsideApp, hideAmounts }),
  );

  useEffect(() => void (asksPermission ? enableSystemAlerts() : sendPushToken()), [asksPermission]);

  useEffect(() => {
    const stopListening = push.onMessage((alert) => {
      if (AppState.currentState !== 'background') queueAlert(alert);
    });
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') emptyAlertQueue();
    });
    return () => {
      stopListening();
      leaving.remove();
    };
  }, []);

  return <MissedAlerts />;
}
