import { t } from '@lingui/core/macro';
import {
  CONFIDENCE_LABELS,
  needsAcknowledgement,
  presetNotes,
  type PresetChoice,
} from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Bullets, Card, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';

/** What to read before trusting a preset. */
export function PresetNotes(choice: Omit<PresetChoice, 'size'>): ReactElement {
  const { firm, programme } = choice;
  const { confidence, source, readOn } = programme;
  const { readings } = presetNotes(choice);
  const access = {
    banned: { label: t`Banned`, tone: 'danger' },
    restricted: { label: t`Restricted`, tone: 'warning' },
    unknown: { label: t`Unknown`, tone: 'muted' },
  } as const;
  return (
    <>
      {firm.hostedAccess && (
        <Card label={t`Hosted access`} accessory={<Badge {...access[firm.hostedAccess.status]} />}>
          <Text variant="small">{firm.hostedAccess.note}</Text>
          {needsAcknowledgement(firm) && (
            <Text variant="caption">{t`The guard logs in to your account from a server. Ask your firm before you rely on it.`}</Text>
          )}
        </Card>
      )}
      <Card label={t`Where this comes from`}>
        <View className="gap-1">
          <Text variant="strong" tone={confidence === 'conflicting' ? 'warning' : 'default'}>
            {CONFIDENCE_LABELS[confidence]}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {source}
          </Text>
          {confidence !== 'generic' && (
            <Text variant="small" tone="muted">
              {readOn ? t`Read on ${formatDate(readOn, 'd MMMM yyyy')}` : t`The copy we read had no date`}
            </Text>
          )}
        </View>
        {readings.length > 0 && <Bullets points={readings} />}
        <Text variant="caption">{t`Firms change their rules, and their own terms are what counts.`}</Text>
      </Card>
    </>
  );
}
