import { t } from '@lingui/core/macro';
import { RULE_LABELS } from '@risk-guardian/core/rules';
import {
  accountSize,
  offeredSizes,
  presetFor,
  type Firm,
  type PresetChoice,
  type Programme,
} from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useOnline } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { AccountScreen } from '@/components/rules/account-screen';
import { useRuleEditing } from '@/components/rules/use-rule-editing';
import {
  Banner,
  Button,
  Card,
  Chip,
  DecimalField,
  LoadFailure,
  PickerField,
  Screen,
  ChoiceBar,
  Skeleton,
  Text,
} from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { presetDoubts, suggestedSize } from '@/lib/rules/preset-fit';
import { parseTyped } from '@/lib/typed-decimal';

import { applyPreset } from './apply-preset';
import { PresetChanges } from './preset-changes';
import { PresetNotes } from './preset-notes';
import { UnknownReset } from './unknown-reset';
import { useCatalogue, usePresetInForce } from './use-catalogue';

export function PresetScreen(): ReactElement {
  const { firmId } = useLocalSearchParams<{ firmId: string }>();
  const { data: catalogue, error, refetch } = useCatalogue();
  if (!catalogue) {
    return (
      <Screen back title={t`Preset`}>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }
  const firm = catalogue.firms.find(({ id }) => id === firmId);
  if (!firm) return <Redirect href="/rules/presets" />;
  return (
    <AccountScreen title={firm.name}>
      {(account) => <PresetForm account={account} firm={firm} />}
    </AccountScreen>
  );
}

/** 5% daily · 10% static */
function programmeSummary({ daily, overall }: Programme): string {
  const [dailyPct, overallPct] = [daily?.pct, overall.pct];
  return [
    dailyPct ? t`${dailyPct}% daily` : t`No daily limit`,
    overall.trailOn ? t`${overallPct}% trailing` : t`${overallPct}% static`,
  ].join(' · ');
}

interface PresetFormProps {
  account: KnownAccount;
  firm: Firm;
}

function PresetForm({ account, firm }: PresetFormProps): ReactElement | null {
  const { rules, currency } = account;
  const inForce = usePresetInForce(rules);
  const [programmeId, setProgrammeId] = useState(inForce?.programme.id);
  const [phaseId, setPhaseId] = useState(inForce?.phase.id);
  const [sizeText, setSizeText] = useState<string | null>(null);
  const isOnline = useOnline();
  const { restriction, loosened } = useRuleEditing(account);
  const apply = useMutation({ mutationFn: (chosen: PresetChoice) => applyPreset(account, chosen) });

  const programme = firm.programmes.find(({ id }) => id === programmeId) ?? firm.programmes[0];
  const phase = programme?.phases.find(({ id }) => id === phaseId) ?? programme?.phases[0];
  if (!programme || !phase) return null;

  const suggested = suggestedSize(programme, account);
  const typed = parseTyped(sizeText ?? suggested ?? '', { isMoney: true, near: account.balance });
  const size = accountSize.safeParse(typed.value).data;
  const choice = size ? { firm, programme, phase, size } : null;
  const balance = formatMoney(account.balance ?? '0', currency);
  const looser = (choice ? loosened(presetFor(choice).values) : [])
    .map((field) => RULE_LABELS[field])
    .join(', ');
  const lockRefusal =
    restriction && looser ? `${restriction} ${t`This preset would loosen: ${looser}.`}` : null;
  const refusal = isOnline ? lockRefusal : t`Applying a preset needs a connection.`;
  const problem = refusal ?? (apply.error && failureMessage(apply.error));

  return (
    <Screen
      back
      title={firm.name}
      actions={
        <Button
          small
          variant="ghost"
          label={t`Other firms`}
          onPress={() => router.dismissTo('/rules/presets')}
        />
      }
      footer={
        <>
          {problem && <Banner tone={refusal ? 'warning' : 'danger'} message={problem} />}
          <Button
            label={t`Apply preset`}
            loading={apply.isPending}
            disabled={!choice || refusal !== null}
            onPress={() => choice && apply.mutate(choice)}
          />
        </>
      }
    >
      <Card>
        <PickerField
          label={t`Programme`}
          value={programme.id}
          onChange={setProgrammeId}
          options={firm.programmes.map((option) => ({
            value: option.id,
            label: option.name,
            description: firm.hostedAccess ? programmeSummary(option) : undefined,
          }))}
          hint={firm.hostedAccess ? programmeSummary(programme) : undefined}
        />
        {programme.phases.length > 1 && (
          <ChoiceBar
            showsLabel
            label={t`Phase`}
            value={phase.id}
            onChange={setPhaseId}
            options={programme.phases.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <DecimalField
          label={t`Account size`}
          suffix={currency}
          placeholder={t`Pick one, or type any size`}
          value={sizeText ?? suggested ?? ''}
          onChangeText={setSizeText}
          error={typed.problem ?? (typed.value && !size ? t`Enter an amount, such as 100000.` : null)}
          hint={
            size && size === suggested
              ? t`Suggested from your balance of ${balance}.`
              : t`Your balance is ${balance}.`
          }
        />
        <View className="-my-2 flex-row flex-wrap gap-x-1.5">
          {offeredSizes(programme).map((offered) => (
            <Chip
              key={offered}
              label={`${Number(offered) / 1000}k`}
              selected={offered === size}
              onPress={() => setSizeText(offered)}
            />
          ))}
        </View>
      </Card>
      {choice &&
        presetDoubts(choice, account).map((doubt) => <Banner key={doubt} tone="warning" message={doubt} />)}
      <UnknownReset firm={firm} rules={rules} />
      {choice ? (
        <PresetChanges choice={choice} account={account} />
      ) : (
        <Text tone="muted" className="px-1">{t`Choose a size to see what will change.`}</Text>
      )}
      <PresetNotes firm={firm} programme={programme} phase={phase} />
    </Screen>
  );
}
