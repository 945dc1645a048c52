import { t } from '@lingui/core/macro';
import { editMe, getMe, listAccounts } from '@risk-guardian/core/wire';

import { failureMessage, useWrite } from '@/api';
import { toast } from '@/components/ui';

export function useEditMe(): ReturnType<typeof useWrite<typeof editMe>> {
  return useWrite(editMe, {
    refreshes: [getMe, listAccounts],
    onError: (error) => toast({ tone: 'danger', title: t`Not saved`, message: failureMessage(error) }),
  });
}
