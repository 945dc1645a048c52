import { t } from '@lingui/core/macro';
import { editMe, getMe, listAccounts } from '@risk-guardian/core/wire';

import { useWrite } from '@/api';
import { toastFailure } from '@/components/ui';

export function useEditMe(): ReturnType<typeof useWrite<typeof editMe>> {
  return useWrite(editMe, {
    refreshes: [getMe, listAccounts],
    onError: (error) => toastFailure(t`Not saved`, error),
  });
}
