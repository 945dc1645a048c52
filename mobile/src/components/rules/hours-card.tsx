import { t } from '@lingui/core/macro';
import type { Session } from '@risk-guardian/core/rules';
import { DAY_MS } from '@risk-guardian/core/values';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, DecimalField, IconButton, TapTarget, Text } from '@/components/ui';
import { formatInstant } from '@/lib/format';
import { parseTime } from '@/lib/typed-time';

const A_SUNDAY = 3 * DAY_MS;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((day) => ({
  day,
  name: formatInstant(A_SUNDAY + day * DAY_MS, 'EEE', 'UTC'),
}));

interface HoursCardProps {
  number: number;
  /** With its times as typed. */
  session: Session;
  onChange: (session: Session) => void;
  onRemove: () => void;
}

export function HoursCard({ number, session, onChange, onRemove }: HoursCardProps): ReactElement {
  const { days } = session;
  const times = { start: parseTime(session.start), end: parseTime(session.end) };
  const toggle = (day: number): void =>
    onChange({
      ...session,
      days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort((a, b) => a - b),
    });

  const timeField = (edge: 'start' | 'end', label: string, hint?: string): ReactElement => (
    <DecimalField
      className="flex-1"
      label={label}
      value={session[edge]}
      onChangeText={(text) => onChange({ ...session, [edge]: text })}
      onBlur={() => onChange({ ...session, [edge]: times[edge] ?? session[edge] })}
      error={times[edge] ? null : t`Enter a time, such as 0930.`}
      hint={hint}
    />
  );

  return (
    <Card
      role="group"
      aria-label={t`Session ${number}`}
      label={t`Session ${number}`}
      accessory={
        <IconButton
          icon={Trash}
          tone="muted"
          label={t`Remove session ${number}`}
          className="-my-3 -mr-3 bg-transparent"
          onPress={onRemove}
        />
      }
    >
      <View className="-mx-2 flex-row">
        {WEEKDAYS.map(({ day, name }) => {
          const isOn = days.includes(day);
          return (
            <TapTarget
              key={day}
              role="checkbox"
              aria-checked={isOn}
              onPress={() => toggle(day)}
              className="min-h-11 flex-1 p-0.5 active:opacity-60"
            >
              <View
                className={`grow items-center justify-center rounded-touch border ${isOn ? 'border-accent bg-accent-wash' : 'border-transparent bg-well'}`}
              >
                <Text
                  variant="caption"
                  tone={isOn ? 'accent' : 'muted'}
                  maxFontSizeMultiplier={1.2}
                  className="font-semibold"
                >
                  {name}
                </Text>
              </View>
            </TapTarget>
          );
        })}
      </View>
      {days.length === 0 && (
        <Text variant="caption" tone="danger" role="alert">{t`Pick at least one day.`}</Text>
      )}
      <View className="flex-row gap-3">
        {timeField('start', t`From`)}
        {timeField(
          'end',
          t`Until`,
          times.start && times.end && times.end <= times.start ? t`The next day` : undefined,
        )}
      </View>
    </Card>
  );
}
