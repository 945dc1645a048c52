import { t } from '@lingui/core/macro';
import { needsAcknowledgement, type Firm } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/components/presets/use-catalogue';
import { Banner, Button, Checkbox, LoadFailure, PickerField, Skeleton, Text } from '@/components/ui';

const NO_FIRM = 'none';

export interface FirmChoice {
  firmId: string | null;
  acknowledgesHostedAccess: boolean;
}

interface FirmStepProps {
  choice: FirmChoice | undefined;
  onChange: (choice: FirmChoice) => void;
  note?: string;
  action: { label: string; loading?: boolean; onPress: () => void };
}

export function FirmStep({ choice, onChange, note, action }: FirmStepProps): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  if (!catalogue) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={2} />;

  const firms = catalogue.firms.filter(({ hostedAccess }) => hostedAccess !== null);
  const firm = firms.find(({ id }) => id === choice?.firmId);
  const mustAcknowledge = firm !== undefined && needsAcknowledgement(firm);
  const options = [
    { value: NO_FIRM, label: t`Another firm, or none` },
    ...firms
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((a, b) => a.label.localeCompare(b.label)),
  ];

  return (
    <View className="gap-4 pt-2">
      <PickerField
        label={t`Firm`}
        placeholder={t`Choose your firm`}
        options={options}
        value={choice && (choice.firmId ?? NO_FIRM)}
        onChange={(id) => onChange({ firmId: id === NO_FIRM ? null : id, acknowledgesHostedAccess: false })}
      />
      {choice && <HostedAccessRule firm={firm} />}
      <Text variant="caption">
        {t`To guard the account while your phone is off, our server stays logged in to it through a hosted MetaTrader terminal. Some firms forbid that. Their rules change, so check the current terms.`}
      </Text>
      {mustAcknowledge && choice && (
        <Checkbox
          label={t`I have read this rule, and accept that connecting could cost me the account.`}
          value={choice.acknowledgesHostedAccess}
          onChange={(acknowledgesHostedAccess) => onChange({ ...choice, acknowledgesHostedAccess })}
        />
      )}
      {note !== undefined && <Text variant="caption">{note}</Text>}
      <Button {...action} disabled={!choice || (mustAcknowledge && !choice.acknowledgesHostedAccess)} />
    </View>
  );
}

function HostedAccessRule({ firm }: { firm: Firm | undefined }): ReactElement {
  if (!firm?.hostedAccess) {
    return (
      <Banner
        title={t`Ask your firm first`}
        message={t`If this account belongs to a prop firm, ask whether a third party’s server may log in to it.`}
      />
    );
  }
  const { name, hostedAccess } = firm;
  const { tone, title } = {
    banned: { tone: 'danger' as const, title: t`${name} forbids hosted access` },
    restricted: { tone: 'warning' as const, title: t`${name} restricts hosted access` },
    unknown: { tone: 'accent' as const, title: t`Ask ${name} first` },
  }[hostedAccess.status];
  return <Banner tone={tone} title={title} message={hostedAccess.note} />;
}
