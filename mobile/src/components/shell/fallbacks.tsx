import { t } from '@lingui/core/macro';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useSignInState } from '@/api/sign-in-state';
import { FaultBoundary, goBack, homePath } from '@/components/ui';

export function UnknownRoute(): ReactElement {
  return <Redirect href={homePath(useSignInState((session) => session.token))} />;
}

/** Routes that have nothing behind them to go back to. */
const FIRST_ROUTES = new Set(['(member)', '(tabs)', '(guest)/welcome']);

/** A stack's `screenLayout`. */
export function catchFaults({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  const wayOut = FIRST_ROUTES.has(route.name) ? undefined : { label: t`Go back`, onPress: goBack };
  return <FaultBoundary wayOut={wayOut}>{children}</FaultBoundary>;
}
