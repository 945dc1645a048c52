import { t } from '@lingui/core/macro';
import type { ProtectionCode } from '@risk-guardian/core/protection';
import { dismissBreach, listAccounts } from '@risk-guardian/core/wire';
import { router, type Href } from 'expo-router';

import { call, failureMessage, refresh } from '@/api';
import { confirm, toast } from '@/components/ui';

export interface Remedy {
  /** What to do outside the app. */
  advice?: string;
  action?: { label: string; onPress: () => unknown };
}

const opens = (label: string, href: Href): Remedy['action'] => ({
  label,
  onPress: () => router.navigate(href),
});

async function askToDismissBreach(accountId: string): Promise<void> {
  const isSure = await confirm({
    title: t`Dismiss this breach?`,
    message: t`Do so once you have checked the account with your firm. It stays in your log and grade, and any lockout runs on.`,
    confirmLabel: t`Dismiss it`,
  });
  if (!isSure) return;
  await call(dismissBreach, { params: { accountId } }).then(
    () => refresh(listAccounts),
    (error: unknown) =>
      toast({ tone: 'danger', title: t`The breach was not dismissed`, message: failureMessage(error) }),
  );
}

export function remedyFor(code: ProtectionCode, accountId: string): Remedy {
  switch (code) {
    case 'breach':
      return {
        advice: t`Ask your firm whether the account goes on.`,
        action: { label: t`Dismiss breach`, onPress: () => askToDismissBreach(accountId) },
      };
    case 'belowFloor':
      return { action: opens(t`Check your floors`, '/rules/floors') };
    case 'linkDown':
    case 'feedLost':
      return {
        advice: t`Watch your positions in MetaTrader.`,
        action: opens(t`View connection`, '/connection'),
      };
    case 'lapsed':
      return { action: opens(t`Subscribe`, '/paywall') };
    case 'closeFailing':
      return { advice: t`Close in MetaTrader now.`, action: opens(t`View positions`, '/trade') };
    case 'automationRefused':
      return { advice: t`Ask your firm to allow expert advisors. Until then, close in MetaTrader.` };
    case 'monitorOnly':
      return { action: opens(t`Enter the master password`, '/connection?password=1') };
    case 'noLimits':
      return { action: opens(t`Pick a preset`, '/rules?preset=1') };
    case 'autoProtectOff':
      return { action: opens(t`Open rules`, '/rules') };
    case 'noStopAtBroker':
      return { action: opens(t`Set a stop`, '/trade') };
    case 'stopOverridden':
      return { advice: t`Switch off the tool that moves it.`, action: opens(t`View positions`, '/trade') };
    case 'newsUnknown':
      return { advice: t`Check an economic calendar before you trade.` };
    case 'presetChanged':
      return { action: opens(t`Review changes`, '/rules/presets/update') };
  }
}
