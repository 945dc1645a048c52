import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntitled } from '@/api';

/** Every other route needs a subscription, so a new screen is locked unless it is listed here. */
export function isFreeRoute(name: string): boolean {
  return ['(tabs)', 'paywall', 'connection', 'alerts'].includes(name) || name.startsWith('settings');
}

interface GateProps {
  route: { name: string };
  children: ReactElement;
}

function EntitlementGate({ route, children }: GateProps): ReactElement {
  return useEntitled() || isFreeRoute(route.name) ? children : <Redirect href="/paywall" />;
}

/** A navigator's `screenLayout`. */
export const gateScreen = ({ route, children }: GateProps): ReactElement => (
  <EntitlementGate route={route}>{children}</EntitlementGate>
);
