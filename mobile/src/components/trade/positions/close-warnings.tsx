import { t } from '@lingui/core/macro';
import { previewClose, type AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { useRead } from '@/api';
import { Banner } from '@/components/ui';

const READ_INTERVAL_MS = 5000;

interface CloseWarningsProps {
  account: AccountView;
  /** Left out, it is every position. */
  positionId?: string;
}

/** Why closing now may itself break a firm's rule. A close never waits for this. */
export function CloseWarnings({ account, positionId }: CloseWarningsProps): ReactElement[] {
  const applies = account.rules.newsBlackoutMinutes !== null && account.positions.length > 0;
  const { data } = useRead(
    previewClose,
    { params: { accountId: account.id }, query: { positionId } },
    { enabled: applies, persist: false, staleTime: 0, refetchInterval: READ_INTERVAL_MS },
  );
  return (applies && data ? data.warnings : []).map(({ code, message }) => (
    <Banner key={code} tone="warning" title={t`Before you close`} message={message} />
  ));
}
