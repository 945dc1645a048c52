import { t } from '@lingui/core/macro';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import type { ReactElement } from 'react';

import { deviceTimezone, zoneLabel } from '@/lib/format';

import { PickerField, ChoiceSheet, type PickerOption } from './picker';
import type { SheetProps } from './sheet';

/** The phone's zone and the chosen one lead the list. Phones cannot list zones, so the names come from a package. */
function zoneOptions(chosen: string): PickerOption<string>[] {
  const own = deviceTimezone();
  return [...new Set([own, chosen, 'UTC', ...zoneNames])].map((zone) => ({
    value: zone,
    label: zoneLabel(zone),
    description: zone === own ? t`This phone’s time zone` : undefined,
  }));
}

interface ZoneChoice {
  value: string;
  onChange: (zone: string) => void;
}

export function ZoneSheet(props: ZoneChoice & Omit<SheetProps, 'children'>): ReactElement {
  return <ChoiceSheet options={zoneOptions(props.value)} {...props} />;
}

export function ZoneField(
  props: ZoneChoice & { label: string; hint?: string; disabled?: boolean },
): ReactElement {
  return <PickerField options={zoneOptions(props.value)} {...props} />;
}
