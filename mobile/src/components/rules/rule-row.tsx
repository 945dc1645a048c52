import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Switch, TapTarget, Text, useColor, type Tone } from '@/components/ui';

interface RuleRowProps {
  title: string;
  explanation?: string;
  /** The value that waits in the offline queue. */
  queued?: string;
  /** Why the row cannot be used. */
  barred?: string | null;
  isSaving?: boolean;
}

function Saving(): ReactElement {
  return <ActivityIndicator aria-label={t`Saving`} size={18} color={useColor('accent')} />;
}

function Note({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon icon={icon} tone={tone} size={13} />
      <Text variant="caption" tone={tone} className="flex-1 font-medium">
        {text}
      </Text>
    </View>
  );
}

function Notes({ explanation, queued, barred }: Omit<RuleRowProps, 'title'>): ReactElement {
  return (
    <>
      {explanation !== undefined && <Text variant="caption">{explanation}</Text>}
      {barred && <Note icon={Lock} tone="accent" text={barred} />}
      {queued && <Note icon={Clock} tone="warning" text={t`Not yet in force: ${queued}`} />}
    </>
  );
}

type ValueRowProps = RuleRowProps & { value: string; isOff: boolean; onPress: () => void };

export function RuleRow({ title, value, isOff, isSaving, onPress, ...notes }: ValueRowProps): ReactElement {
  const { barred } = notes;
  return (
    <TapTarget
      role="button"
      disabled={Boolean(barred)}
      onPress={onPress}
      className="min-h-12 justify-center gap-0.5 py-2.5 pr-3 pl-4 active:bg-well"
    >
      <View className="flex-row items-center gap-1">
        <Text className="flex-1">{title}</Text>
        <Text
          variant={isOff ? 'body' : 'strong'}
          tone={isOff || barred ? 'muted' : 'default'}
          className="max-w-[55%] pl-2 text-right tabular-nums"
        >
          {value}
        </Text>
        {isSaving && <Saving />}
        {!isSaving && !barred && <Icon icon={ChevronRight} tone="muted" size={18} />}
      </View>
      <View className="pr-5">
        <Notes {...notes} />
      </View>
    </TapTarget>
  );
}

type SwitchRowProps = RuleRowProps & { value: boolean; onChange: (value: boolean) => unknown };

export function SwitchRow({ title, value, isSaving, onChange, ...notes }: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1 gap-0.5">
        <Text>{title}</Text>
        <Notes {...notes} />
      </View>
      <View>
        <Switch
          label={title}
          value={value}
          disabled={Boolean(notes.barred) || isSaving}
          onChange={onChange}
        />
        {isSaving && (
          <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
            <Saving />
          </View>
        )}
      </View>
    </View>
  );
}
