import { t } from '@lingui/core/macro';
import { editRules, listAccounts, presetFor, type PresetChoice } from '@risk-guardian/core/wire';
import { router } from 'expo-router';

import { call, refresh } from '@/api';
import { supersedeEdits } from '@/api/rule-queue';
import type { KnownAccount } from '@/components/accounts';
import { withCloseQuestion } from '@/components/rules/use-rule-editing';
import { confirm } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { presetDoubts } from '@/lib/rules/preset-fit';

/** Asks about a doubtful size first, and ends on the floors. */
export async function applyPreset(account: KnownAccount, choice: PresetChoice): Promise<void> {
  const doubts = presetDoubts(choice, account);
  const question = {
    title: t`Is this the right size?`,
    message: doubts.join(' '),
    confirmLabel: t`Apply anyway`,
  };
  if (doubts.length > 0 && !(await confirm(question))) return;

  const { id: presetId, values } = presetFor(choice);
  const answer = await withCloseQuestion((confirmClose) =>
    call(editRules, { params: { accountId: account.id }, query: {}, body: { presetId, confirmClose } }),
  );
  if (!answer) return;
  supersedeEdits(account.id, values);
  await refresh(listAccounts);
  haptics.success();
  router.replace('/rules/floors');
}
