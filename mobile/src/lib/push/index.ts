import type { Notification } from '@risk-guardian/core/wire';
import { AppState } from 'react-native';

import type { Push } from './push';
import { systemAlerts } from './system-alerts';

const listeners = new Set<(message: Notification) => void>();

/** The local version: messages come over the app's own socket, with no push vendor. */
export const push: Push = {
  hasPermission: systemAlerts.hasPermission,
  requestPermission: systemAlerts.requestPermission,
  getToken: systemAlerts.getToken,
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

interface Delivery {
  outsideApp: boolean;
  /** Applied to what the system shows. */
  hideAmounts: (text: string) => string;
}

export async function deliverPush(
  message: Notification,
  { outsideApp, hideAmounts }: Delivery,
): Promise<void> {
  for (const listener of listeners) listener(message);
  if (outsideApp && AppState.currentState !== 'active' && (await push.hasPermission())) {
    await systemAlerts.show({
      ...message,
      title: hideAmounts(message.title),
      body: hideAmounts(message.body),
    });
  }
}
