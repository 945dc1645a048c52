import { t } from '@lingui/core/macro';
import { SIZE_LIMIT_WORDS } from '@risk-guardian/core/orders';
import { big } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, DecimalField, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

import { chooseLargestSize, chooseLots, typeInDraft, useTicket } from './ticket-state';
import { LiveWords, useTicketView, viewOf, type TicketView } from './ticket-view';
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
      <View className="flex-row items-center gap-3 pt-1">
        <VolumeSlider disabled={disabled} />
        <LargestChip disabled={disabled} />
      </View>
      <Text variant="caption" className="tabular-nums">
        <LiveWords of={marginText} />
      </Text>
      <Text variant="caption" className="tabular-nums">
        <LiveWords of={sizeLimitText} />
      </Text>
    </View>
  );
}

function sizeLimitText({ verdict }: TicketView): string {
  if (!verdict?.limitedBy || !verdict.maxAllowedVolume) return '';
  const limit = SIZE_LIMIT_WORDS[verdict.limitedBy];
  return big(verdict.maxAllowedVolume).isZero() ? t`No size fits ${limit}` : t`Largest size set by ${limit}`;
}

function marginText({ verdict, context: { currency } }: TicketView): string {
  if (!verdict?.margin) return '';
  const needed = formatMoney(verdict.margin.needed, currency);
  const free = formatMoney(verdict.margin.free, currency, { whole: true });
  return t`Margin ${needed} of ${free} free`;
}

/** Stops following the price, and keeps the size as it stands. */
function holdSize(): void {
  const { draft, market } = useTicket.getState();
  if (!market?.context) return;
  chooseLots(viewOf(draft, market.context).volume.value ?? market.context.symbol.minVolume);
}

function LargestChip({ disabled }: SizeProps): ReactElement {
  const isChosen = useTicket(({ draft }) => draft.size?.by === 'largest');
  return (
    <Chip
      label={t`Largest`}
      selected={isChosen}
      disabled={disabled}
      onPress={isChosen ? holdSize : chooseLargestSize}
    />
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
