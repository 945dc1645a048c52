import { notification, type Notification } from '@risk-guardian/core/wire';
import { z } from 'zod';

interface Device {
  platform: string;
  token: string;
}

export interface PushGateway {
  /** Rejects when it should be tried again. */
  send(devices: readonly Device[], alert: Notification): Promise<void>;
}

const PUSH_TIMEOUT_MS = 10_000;

/** Posts `{devices, notification}` to a service of the operator's, which holds the Apple and Google keys. */
export function httpPushGateway(url: string, token: string | undefined): PushGateway {
  return {
    async send(devices, alert) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify({ devices, notification: z.encode(notification, alert) }),
        redirect: 'error',
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
    },
  };
}
