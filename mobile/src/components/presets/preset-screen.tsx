import { t } from '@lingui/core/macro';
import { accountSize, offeredSizes, type Firm, type Programme } from '@risk-guardian/core/wire';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { AccountScreen } from '@/components/rules/account-screen';
import {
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
import { suggestedSize } from '@/lib/rules/preset-fit';
import { parseTyped } from '@/lib/typed-decimal';

import { useCarriedPreset } from './open-presets';
import { PresetReview } from './preset-review';
import { useCatalogue, usePreset, usePresetInForce } from './use-catalogue';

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
  const carried = usePreset(useCarriedPreset(({ presetId }) => (rules.presetId === null ? presetId : null)));
  const first = [usePresetInForce(rules), carried].find((known) => known?.firm.id === firm.id);
  const [programmeId, setProgrammeId] = useState(first?.programme.id);
  const [phaseId, setPhaseId] = useState(first?.phase.id);
  const [sizeText, setSizeText] = useState<string | null>(null);

  const programme = firm.programmes.find(({ id }) => id === programmeId) ?? firm.programmes[0];
  const phase = programme?.phases.find(({ id }) => id === phaseId) ?? programme?.phases[0];
  if (!programme || !phase) return null;

  const suggested = suggestedSize(programme, account);
  const typed = parseTyped(sizeText ?? suggested ?? '', { isMoney: true, near: account.balance });
  const size = accountSize.safeParse(typed.value).data;
  const choice = size ? { firm, programme, phase, size } : null;
  const balance = formatMoney(account.balance ?? '0', currency);

  const onApplied = (): void => {
    if (carried) useCarriedPreset.setState({ presetId: null });
    router.replace('/rules/floors');
  };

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
      {choice ? (
        <PresetReview account={account} choice={choice} applyLabel={t`Apply preset`} onApplied={onApplied} />
      ) : (
        <Text tone="muted" className="px-1">{t`Choose a size to see what the preset will do.`}</Text>
      )}
    </Screen>
  );
}
