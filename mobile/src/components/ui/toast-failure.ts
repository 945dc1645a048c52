import { t } from '@lingui/core/macro';

import { failureMessage, isOutcomeUnknown } from '@/api/errors';

import { toast } from './toast';

/** Tells of a write that failed. `title` says that it was not done, which only a refusal proves. */
export function toastFailure(title: string, error: unknown): void {
  const message = failureMessage(error);
  toast(
    isOutcomeUnknown(error)
      ? { tone: 'warning', title: t`Not confirmed`, message }
      : { tone: 'danger', title, message },
  );
}
