import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectAccount, useOnline } from '@/api';
import { sendQueuedEdits, useQueuedEdits } from '@/api/rule-queue';
import { toast } from '@/components/ui';

const RETRY_MS = 15_000;

async function sendAndTell(): Promise<void> {
  const { saved, refused } = await sendQueuedEdits();
  const [refusal] = refused;
  if (refusal) {
    toast({
      tone: 'danger',
      title: t`A change made offline was refused`,
      message: `${refusal.text}. ${refusal.why}`,
      onPress: () => {
        selectAccount(refusal.accountId);
        router.navigate('/rules');
      },
    });
  } else if (saved.length > 0) {
    toast({ title: t`Now in force`, message: saved.map(({ text }) => text).join(', ') });
  }
}

/** Sends the edits made offline once the server answers again, whichever screen is open. */
export function useRuleQueue(): void {
  const isOnline = useOnline();
  const hasWaiting = useQueuedEdits(({ waiting }) => waiting.length > 0);
  useEffect(() => {
    if (!isOnline || !hasWaiting) return;
    void sendAndTell();
    const timer = setInterval(() => void sendAndTell(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasWaiting]);
}
