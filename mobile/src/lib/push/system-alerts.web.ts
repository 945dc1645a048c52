import type { SystemAlerts } from './push';

/** In a browser, alerts appear in the app only. */
export const systemAlerts: SystemAlerts = {
  hasPermission: async () => false,
  requestPermission: async () => false,
  getToken: async () => null,
  show: async () => undefined,
};
