import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecimalField } from '@/components/ui';
import { formatLots } from '@/lib/trade/levels';

import { typeInDraft, useTicket } from './ticket-state';
import { useTicketView, type TicketView } from './ticket-view';
import { VolumeSlider } from './volume-slider';

interface SizeProps {
  disabled: boolean;
}

/** Typing in either field works out the other. */
export function SizeFields({ disabled }: SizeProps): ReactElement {
  return (
    <View>
      <View className="flex-row gap-3">
        <VolumeField disabled={disabled} />
        <RiskField disabled={disabled} />
      </View>
      <VolumeSlider disabled={disabled} />
    </View>
  );
}

function volumeText({ draft: { size }, volume }: TicketView): string {
  if (size?.by === 'lots') return size.text;
  return volume.value ? formatLots(volume.value) : '';
}

function VolumeField({ disabled }: SizeProps): ReactElement {
  const text = useTicketView(volumeText) ?? '';
  const problem = useTicketView(({ draft, volume }) => (draft.size?.by === 'risk' ? null : volume.problem));
  return (
    <DecimalField
      className="flex-1"
      label={t`Volume`}
      suffix={t`lots`}
      value={text}
      onChangeText={(typed) => typeInDraft({ size: { by: 'lots', text: typed } })}
      error={problem}
      disabled={disabled}
    />
  );
}

function RiskField({ disabled }: SizeProps): ReactElement {
  const text = useTicket(({ draft: { size } }) => (size?.by === 'risk' ? size.text : ''));
  const problem = useTicketView(({ draft, volume }) => (draft.size?.by === 'risk' ? volume.problem : null));
  return (
    <DecimalField
      className="flex-1"
      label={t`Or size by risk`}
      suffix="%"
      placeholder={t`e.g. 0.5`}
      value={text}
      onChangeText={(typed) => typeInDraft({ size: { by: 'risk', text: typed } })}
      error={problem}
      disabled={disabled}
    />
  );
}
