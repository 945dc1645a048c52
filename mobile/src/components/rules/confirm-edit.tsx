import { t } from '@lingui/core/macro';
import type { EditEffects } from '@risk-guardian/core/wire';
import { Fragment } from 'react';

import { accountLabel, hasErrorCode } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Button, Text } from '@/components/ui';
import { consentsNeeded, sendsTrades } from '@/lib/rules/effects';

import { EffectsView } from './effects-view';
import { askInSheet } from './rule-edit-host';

const MOST_SENDS = 3;

interface AffectedAccount {
  account: KnownAccount;
  effects: EditEffects;
}

function questionWords(all: EditEffects[]): { title: string; label: string; isGrave: boolean } {
  if (all.some(({ closes }) => closes.length > 0))
    return { title: t`Close your positions now?`, label: t`Save and close them`, isGrave: true };
  if (all.some(({ startsLockouts }) => startsLockouts.length > 0))
    return { title: t`Stop trading for today?`, label: t`Save and stop trading`, isGrave: true };
  if (all.some(({ stops }) => stops.length > 0))
    return { title: t`Set these stops?`, label: t`Save and set them`, isGrave: false };
  return { title: t`Check this change`, label: t`Save the change`, isGrave: false };
}

/** Shows what a change does to each account that it affects, and asks. */
export async function askAboutEffects(
  summary: string,
  affected: AffectedAccount[],
  namesAccounts = false,
): Promise<boolean> {
  const { title, label, isGrave } = questionWords(affected.map(({ effects }) => effects));
  const answer = await askInSheet<true>(title, (give) => (
    <>
      <Text tone="muted">{summary}</Text>
      {affected.map(({ account, effects }) => (
        <Fragment key={account.id}>
          {namesAccounts && <Text variant="label">{accountLabel(account)}</Text>}
          <EffectsView account={account} effects={effects} />
        </Fragment>
      ))}
      <Button label={label} variant={isGrave ? 'danger' : 'primary'} onPress={() => give(true)} />
      <Button label={t`Keep things as they are`} variant="secondary" onPress={() => give(null)} />
    </>
  ));
  return answer === true;
}

interface Edit<Answer> {
  account: KnownAccount;
  /** The edit in words. */
  summary: string;
  /** Whether the screen already shows the floors that it gives. */
  isOnScreen: boolean;
  preview: () => Promise<EditEffects>;
  send: (confirmClose: true | undefined) => Promise<Answer>;
}

/**
 * The way by which every edit is saved: previewed, asked about if it needs consent, and previewed again, since prices
 * move while the trader reads. Null if they decline.
 */
export async function confirmAndSend<Answer>({
  account,
  summary,
  isOnScreen,
  preview,
  send,
}: Edit<Answer>): Promise<Answer | null> {
  let agreed: string[] = [];
  for (let sends = 0; ;) {
    const effects = await preview();
    const needed = consentsNeeded(effects, isOnScreen);
    if (needed.some((consent) => !agreed.includes(consent))) {
      if (!(await askAboutEffects(summary, [{ account, effects }]))) return null;
      agreed = [...agreed, ...needed];
      continue;
    }
    try {
      return await send(sendsTrades(effects) || undefined);
    } catch (error) {
      if (!hasErrorCode(error, 'confirmClose') || ++sends === MOST_SENDS) throw error;
    }
  }
}
