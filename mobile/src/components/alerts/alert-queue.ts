import { listNotifications, markNotificationsSeen, type Notification } from '@risk-guardian/core/wire';
import { create } from 'zustand';

import { call, onSessionEnd, refresh, useRead } from '@/api';

/** The most that the server gives in one answer, and takes in one request. */
const MOST_ALERTS = 200;
/** The id of every alert sent while the server's database is down. */
const UNSTORED_ID = '0';

export const useAlertQueue = create(() => ({
  /** Alerts that came with the app open and have not had their turn as a banner. */
  waiting: [] as Notification[],
  /** Alerts that this launch has shown, or that the trader has put aside. */
  doneIds: [] as string[],
}));

onSessionEnd(() => useAlertQueue.setState(useAlertQueue.getInitialState()));

export function queueAlert(alert: Notification): void {
  useAlertQueue.setState(({ waiting }) => ({ waiting: [...waiting, alert] }));
}

/** What was waiting counts as missed from now on. */
export function emptyAlertQueue(): void {
  useAlertQueue.setState({ waiting: [] });
}

/** Stops offering these until the next launch. They stay unseen. */
export function putAside(alerts: readonly Notification[]): void {
  const ids = alerts.map(({ id }) => id);
  useAlertQueue.setState(({ waiting, doneIds }) => ({
    waiting: waiting.filter((alert) => !alerts.includes(alert)),
    doneIds: [...new Set([...doneIds, ...ids])].slice(-2 * MOST_ALERTS),
  }));
}

/** If the server does not hear of it, they are shown again at the next launch. */
export function markSeen(alerts: readonly Notification[]): void {
  putAside(alerts);
  const ids = alerts.map(({ id }) => id).filter((id) => id !== UNSTORED_ID);
  if (ids.length === 0) return;
  call(markNotificationsSeen, { body: { ids } }).then(
    () => refresh(listNotifications),
    () => undefined,
  );
}

const NONE: Notification[] = [];

export function useUnseenAlerts(): Notification[] {
  const input = { query: { only: 'unseen', limit: MOST_ALERTS } } as const;
  return useRead(listNotifications, input, { persist: false }).data?.notifications ?? NONE;
}
