import { t } from '@lingui/core/macro';
import { presetFor } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Button, Card, IconDisc, Row, RowGroup, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { presetChanges } from '@/lib/rules/preset-fit';

import { openPresets } from './open-presets';
import { usePresetInForce } from './use-catalogue';

/** Which preset the rules came from, and the way to another. */
export function PresetSummary({ account }: { account: KnownAccount }): ReactElement {
  const { rules, currency, dailyFloor, drawdownFloor } = account;
  const choice = usePresetInForce(rules);

  if (dailyFloor === null && drawdownFloor === null) {
    return (
      <Card>
        <View className="flex-row items-center gap-3">
          <IconDisc icon={Building} />
          <View className="flex-1">
            <Text variant="strong">{t`Start from your firm’s rules`}</Text>
            <Text variant="caption">{t`A preset fills in its limits and reset time.`}</Text>
          </View>
        </View>
        <Button label={t`Pick a preset`} onPress={() => openPresets(account)} />
      </Card>
    );
  }

  const [today, overall] = [dailyFloor, drawdownFloor].map((floor) => floor && formatMoney(floor, currency));
  const details = choice && [
    choice.phase.name,
    formatMoney(choice.size, currency, { whole: true }),
    ...(presetChanges(presetFor(choice), account).length > 0 ? [t`edited since`] : []),
  ];
  return (
    <RowGroup>
      <Row
        icon={Building}
        title={choice ? `${choice.firm.name} ${choice.programme.name}` : t`Pick a preset`}
        subtitle={details?.join(' · ') ?? t`Fills in your firm’s limits and reset time.`}
        onPress={() => openPresets(account, choice?.firm.id)}
      />
      <Row
        icon={Scale}
        title={t`Check your floors`}
        subtitle={[today && t`Today ${today}`, overall && t`Overall ${overall}`].filter(Boolean).join('\n')}
        onPress={() => router.push('/rules/floors')}
      />
    </RowGroup>
  );
}
