import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

import type { SystemAlerts } from './push';

const CHANNEL = 'guard';

export const systemAlerts: SystemAlerts = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t`Guard alerts`,
      importance: Notifications.AndroidImportance.MAX,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getToken() {
    if (!(await systemAlerts.hasPermission())) return null;
    // A build without APNs or FCM credentials has no token, and still gets alerts over the socket.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && String(token.data);
  },

  async show({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },
};
