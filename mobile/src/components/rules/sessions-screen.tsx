import { t } from '@lingui/core/macro';
import {
  applyPatch,
  changedFields,
  ruleValues,
  sessionZoneOf,
  type Session,
} from '@risk-guardian/core/rules';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, Card, goBack, Screen, Text, useLeaveGuard, ZoneField } from '@/components/ui';
import { parseTime } from '@/lib/typed-time';

import { AccountScreen } from './account-screen';
import { HoursCard } from './hours-card';
import { useRuleEditing } from './use-rule-editing';

const NEW_SESSION: Session = { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' };

export function SessionsScreen(): ReactElement {
  return (
    <AccountScreen title={t`Trading sessions`}>
      {(account) => <SessionsEditor account={account} />}
    </AccountScreen>
  );
}

function SessionsEditor({ account }: { account: KnownAccount }): ReactElement {
  const { draft: rules, isSaving, restriction, whyNot, save } = useRuleEditing(account);
  const savedZone = sessionZoneOf(rules);
  const [typed, setTyped] = useState(rules.sessions);
  const [zone, setZone] = useState(savedZone);
  const [failure, setFailure] = useState<string | null>(null);
  const [isSaved, setSaved] = useState(false);

  const schema = ruleValues.shape.sessions;
  const sessions = schema.safeParse(
    typed.map(({ days, start, end }) => ({ days, start: parseTime(start), end: parseTime(end) })),
  ).data;
  const patch = sessions && { sessions, ...(zone !== savedZone && { sessionTimezone: zone }) };
  const isChanged = !patch || changedFields(rules, applyPatch(rules, patch)).length > 0;
  const refusal = patch ? whyNot(patch) : null;
  const problem = refusal ? `${t`This would allow more trading time.`} ${refusal}` : failure;

  useLeaveGuard(isChanged && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const change = (changed: Session[]): void => {
    setTyped(changed);
    setFailure(null);
  };
  const submit = async (): Promise<void> => {
    const outcome = patch && (await save(patch));
    if (outcome?.isSaved) setSaved(true);
    else setFailure(outcome?.problem ?? null);
  };

  return (
    <Screen
      back
      title={t`Trading sessions`}
      subtitle={t`New orders are refused outside these hours. Closing is always allowed.`}
      footer={
        <>
          {problem && <Banner tone="danger" message={problem} />}
          <Button
            label={t`Save`}
            loading={isSaving}
            disabled={!patch || !isChanged || refusal !== null}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {typed.length === 0 && (
        <Card>
          <Text tone="muted">{t`With no session, you may trade at any time.`}</Text>
        </Card>
      )}
      {typed.length > 0 && (
        <Card>
          <ZoneField
            label={t`Time zone of these hours`}
            value={zone}
            onChange={setZone}
            disabled={restriction !== null}
            hint={restriction ?? undefined}
          />
        </Card>
      )}
      {typed.map((session, index) => (
        <HoursCard
          key={index}
          number={index + 1}
          session={session}
          onChange={(changed) => change(typed.map((other) => (other === session ? changed : other)))}
          onRemove={() => change(typed.filter((other) => other !== session))}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t`Add a session`}
        disabled={!schema.safeParse([NEW_SESSION, ...typed.map(() => NEW_SESSION)]).success}
        onPress={() => change([...typed, { ...NEW_SESSION }])}
      />
    </Screen>
  );
}
