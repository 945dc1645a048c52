import { registerDevice } from '@risk-guardian/core/wire';
import { Platform } from 'react-native';

import { call } from '@/api';
import { push } from '@/lib/push';

/** Gives the server this phone's push token. A failure is mended at the next launch, which sends it again. */
export async function sendPushToken(): Promise<void> {
  const token = await push.getToken();
  if (token === null) return;
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await call(registerDevice, { body: { platform, token } }).catch(() => undefined);
}

/** Asks for permission, and resolves to whether alerts can show outside the app. */
export async function enableSystemAlerts(): Promise<boolean> {
  const granted = await push.requestPermission();
  if (granted) void sendPushToken();
  return granted;
}
