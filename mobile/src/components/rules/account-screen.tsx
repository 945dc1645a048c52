import type { ReactElement, ReactNode } from 'react';

import { useAccount } from '@/api';
import { WithAccount, type KnownAccount } from '@/components/accounts';
import { Screen } from '@/components/ui';

interface AccountScreenProps {
  title: string;
  /** Draws its own `Screen`, whose footer depends on the account. */
  children: (account: KnownAccount) => ReactNode;
}

/** Gives what stands in the way of an account a title and a way back. */
export function AccountScreen({ title, children }: AccountScreenProps): ReactElement {
  const content = <WithAccount>{children}</WithAccount>;
  if (useAccount()?.currency) return content;
  return (
    <Screen back title={title}>
      {content}
    </Screen>
  );
}
