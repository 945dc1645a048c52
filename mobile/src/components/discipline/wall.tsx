import { plural, t } from '@lingui/core/macro';
import type { DayRecord } from '@risk-guardian/core/wire';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Card, Icon, IconButton, Money, TapTarget, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';

import { monthOf, shiftMonth, weeksOf } from './month';

function conductText({ clean, isOngoing }: DayRecord): string {
  if (!clean) return t`Not clean`;
  return isOngoing ? t`Clean so far` : t`Clean`;
}

export function Wall({
  days,
  unwatchedDays,
  today,
  currency,
}: {
  days: DayRecord[];
  unwatchedDays: string[];
  today: string;
  currency: string;
}): ReactElement {
  const [month, setMonth] = useState(monthOf(today));
  const [picked, setPicked] = useState<string>();
  const records = new Map(days.filter(({ date }) => monthOf(date) === month).map((day) => [day.date, day]));
  const shown = (picked && records.get(picked)) || [...records.values()].at(-1);
  const weeks = weeksOf(month);
  const hasUnwatched = unwatchedDays.some((date) => monthOf(date) === month);
  const [earliest = today] = [today, ...days.map(({ date }) => date), ...unwatchedDays].sort();

  return (
    <Card className="gap-2 px-2 pt-2">
      <View className="flex-row items-center pl-2">
        <Text variant="strong" role="heading" className="flex-1">
          {formatDate(`${month}-01`, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t`Previous month`}
          repeats
          className="bg-transparent"
          disabled={month <= monthOf(earliest)}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t`Next month`}
          repeats
          className="bg-transparent"
          disabled={month >= monthOf(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View>
        <View aria-hidden className="flex-row pb-1">
          {weeks[0]?.map((date) => (
            <Text key={date} variant="caption" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
              {formatDate(date, 'EEE')}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <View key={date} className="flex-1">
                {monthOf(date) === month && (
                  <Day
                    date={date}
                    record={records.get(date)}
                    isUnwatched={unwatchedDays.includes(date)}
                    isToday={date === today}
                    isShown={date === shown?.date}
                    onPress={() => setPicked(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="gap-2 px-2">
        {hasUnwatched && (
          <Text variant="caption">{t`On a grey day the guard was not watching. It neither adds to your streak nor ends it.`}</Text>
        )}
        {shown && <DayLine day={shown} currency={currency} />}
        {!shown && !hasUnwatched && (
          <Text variant="caption">{t`No trading days this month. A day without trading neither adds to your streak nor ends it.`}</Text>
        )}
      </View>
    </Card>
  );
}

interface DayProps {
  date: string;
  record: DayRecord | undefined;
  isUnwatched: boolean;
  isToday: boolean;
  isShown: boolean;
  onPress: () => void;
}

function Day({ date, record, isUnwatched, isToday, isShown, onPress }: DayProps): ReactElement {
  const tone = record && (record.clean ? 'success' : 'danger');
  const face = (
    <View
      className={twMerge(
        'm-0.5 min-h-11 items-center rounded-lg border-[1.5px] border-transparent pt-1',
        record && (record.clean ? 'bg-success-wash' : 'bg-danger-wash'),
        isUnwatched && 'bg-well',
        isShown && 'border-foreground',
      )}
    >
      <Text
        variant="caption"
        tone={tone ?? (isToday ? 'accent' : 'muted')}
        maxFontSizeMultiplier={1.3}
        className={record || isToday ? 'font-semibold' : ''}
      >
        {Number(date.slice(-2))}
      </Text>
      {record && <Icon icon={record.clean ? Check : X} tone={tone} size={14} />}
      {isUnwatched && <Icon icon={EyeOff} tone="muted" size={14} />}
    </View>
  );
  if (!record && !isUnwatched) return face;
  const day = formatDate(date, 'd MMMM');
  if (isUnwatched || !record)
    return (
      <View accessible aria-label={t`${day}: Not watched`}>
        {face}
      </View>
    );
  return (
    <TapTarget
      role="button"
      aria-label={`${day}: ${conductText(record)}`}
      onPress={onPress}
      className="active:opacity-60"
    >
      {face}
    </TapTarget>
  );
}

function DayLine({ day, currency }: { day: DayRecord; currency: string }): ReactElement {
  const counts = [
    plural(day.trades, { one: '# trade closed', other: '# trades closed' }),
    day.blocks > 0 && plural(day.blocks, { one: '# blocked order', other: '# blocked orders' }),
    day.breaches > 0 && plural(day.breaches, { one: '# breach', other: '# breaches' }),
    day.coolOffs > 0 && plural(day.coolOffs, { one: '# cool-off', other: '# cool-offs' }),
  ];
  return (
    <View className="flex-row items-center gap-3 border-t border-separator pt-3">
      <View className="flex-1">
        <Text
          variant="small"
          className="font-semibold"
        >{`${formatDate(day.date, 'EEE d MMM')} · ${conductText(day)}`}</Text>
        <Text variant="caption">{counts.filter(Boolean).join(' · ')}</Text>
      </View>
      <Money pnl variant="small" className="font-semibold" amount={day.netPnl} currency={currency} />
    </View>
  );
}
