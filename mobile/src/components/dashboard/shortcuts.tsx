import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

export function Shortcuts(): ReactElement {
  const shortcuts = [
    { icon: SlidersHorizontal, label: t`Rules`, href: '/rules' },
    { icon: ScrollText, label: t`Activity`, href: '/activity' },
    { icon: Flame, label: t`Discipline`, href: '/discipline' },
    { icon: Bell, label: t`Alerts`, href: '/alerts' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ icon, label, href }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.push(href)}
          className="basis-18 grow items-center gap-1 rounded-card bg-surface px-1 py-3 active:opacity-60"
        >
          <Icon icon={icon} tone="accent" />
          <Text variant="caption" tone="default" className="font-medium">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
