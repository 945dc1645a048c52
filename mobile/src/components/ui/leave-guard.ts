import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirm } from './confirm';

/** Asks before a pushed screen with unsaved changes is left, by button or by gesture. */
export function useLeaveGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    const discards = await confirm({
      title: t`Discard your changes?`,
      message: t`What you typed has not been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (discards) navigation.dispatch(data.action);
  });
}
