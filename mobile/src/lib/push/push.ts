import type { Notification } from '@risk-guardian/core/wire';

export interface Push {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether alerts may show outside the app. Denied, they appear in the app only. */
  requestPermission(): Promise<boolean>;
  /** Null without permission, or where the device has no push service. */
  getToken(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: Notification) => void): () => void;
}

/** What the operating system does for the local version of `Push`. */
export interface SystemAlerts extends Omit<Push, 'onMessage'> {
  show(message: Notification): Promise<void>;
}
