import type { ReactElement, ReactNode } from 'react';

import { Still } from '@/components/ui';

import { useTicket } from './ticket-state';

/** Stops following prices while the ticket covers it, which leaves that time to the keystrokes. */
export function UnderTicket({ children }: { children: ReactNode }): ReactElement {
  return <Still isStill={useTicket((ticket) => ticket.isOpen)}>{children}</Still>;
}
