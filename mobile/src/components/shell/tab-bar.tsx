import { t } from '@lingui/core/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Compass from 'lucide-react-native/icons/compass';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEntitled } from '@/api';
import { Icon, TapTarget, Text } from '@/components/ui';

import { isFreeRoute } from './entitlement-gate';

const MIN_BOTTOM_GAP = 10;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const entitled = useEntitled();
  const tabs: { name: string; label: string; icon: LucideIcon }[] = [
    { name: 'index', label: t`Dashboard`, icon: Shield },
    { name: 'trade', label: t`Trade`, icon: ChartCandlestick },
    { name: 'journal', label: t`Journal`, icon: BookOpen },
    { name: 'coach', label: t`Coach`, icon: Compass },
    { name: 'settings', label: t`Settings`, icon: Settings },
  ];

  return (
    <View
      className="bg-background px-3 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_GAP) }}
    >
      <View role="tablist" className="flex-row rounded-full border border-separator bg-surface p-1">
        {tabs.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'accent' : 'muted';
          return (
            <TapTarget
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(entitled || isFreeRoute(name) ? name : 'paywall')}
              className={`min-h-12.5 grow items-center justify-center gap-0.5 rounded-full px-1.5 active:opacity-60 ${selected ? 'bg-accent-wash' : ''}`}
            >
              <Icon icon={icon} tone={tone} size={21} />
              <Text
                tone={tone}
                maxFontSizeMultiplier={1.1}
                className="text-[11px] leading-[14px] font-semibold"
              >
                {label}
              </Text>
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
}
