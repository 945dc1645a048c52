import { plural, t } from '@lingui/core/macro';
import { isBlock, type Verdict } from '@risk-guardian/core/orders';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Countdown, Text } from '@/components/ui';
import { reasonLabel } from '@/lib/trade/labels';

export function EndsIn({ until }: { until: number }): ReactElement {
  return (
    <View className="flex-row gap-1">
      <Text variant="small">{t`Ends in`}</Text>
      <Countdown until={until} variant="small" className="font-semibold" />
    </View>
  );
}

export type NoticeProps = Pick<ComponentProps<typeof Banner>, 'tone' | 'icon' | 'title' | 'message'> & {
  until?: number;
};

/** A banner that is one line high when its text is. `isBrief` keeps only the title, where room is short. */
export function Notice({
  until,
  isBrief,
  message,
  ...banner
}: NoticeProps & { isBrief?: boolean }): ReactElement {
  const isCut = isBrief && banner.title !== undefined;
  return (
    <Banner className="py-2" {...banner} message={isCut ? undefined : message}>
      {until !== undefined && !isCut && <EndsIn until={until} />}
    </Banner>
  );
}

function noticeOfPass({ isWithinRules, message, warnings }: Verdict, isArmed: boolean): NoticeProps {
  if (isWithinRules) return { tone: 'success', icon: ShieldCheck, message };
  const warned = warnings.map((warning) => warning.message).join('\n') || undefined;
  if (!isArmed)
    return {
      tone: 'warning',
      icon: ShieldOff,
      title: t`Disarmed: no rule is checked`,
      message: warned,
    };
  if (!warned) return { tone: 'muted', message };
  const title = plural(warnings.length, { one: 'Passes, with a warning', other: 'Passes, with # warnings' });
  return { tone: 'warning', title, message: warned };
}

/** What the guard would say to an order as it stands. Only one that met every rule, with no warning, is green. */
export function noticeOf(verdict: Verdict, isArmed: boolean): NoticeProps {
  const { reason, message, until, startsCoolOff } = verdict;
  if (reason === null) return noticeOfPass(verdict, isArmed);
  const rule = startsCoolOff ? t`Coach` : reasonLabel(verdict);
  if (reason === 'passed') return { tone: 'accent', icon: Trophy, title: rule, message };
  const title = t`Would be refused · ${rule}`;
  if (isBlock(reason)) return { tone: 'danger', icon: ShieldX, title, message, until };
  return { tone: 'warning', title: reason === 'margin' ? title : undefined, message };
}
