import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnseenAlerts } from '@/components/alerts/alert-queue';
import { Icon, TapTarget, Text } from '@/components/ui';

export function Shortcuts(): ReactElement {
  const unseenCount = useUnseenAlerts().length;
  const shortcuts = [
    { icon: SlidersHorizontal, label: t`Rules`, href: '/rules' },
    { icon: ScrollText, label: t`Activity`, href: '/activity' },
    { icon: Flame, label: t`Discipline`, href: '/discipline' },
    { icon: Bell, label: t`Alerts`, href: '/alerts' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ icon, label, href }) => (
        <TapTarget
          key={href}
          role="button"
          onPress={() => router.push(href)}
          className="basis-18 grow items-center gap-1 rounded-card bg-surface px-1 py-3 active:opacity-60"
        >
          <Icon icon={icon} tone="accent" />
          <Text variant="caption" tone="default" className="font-medium">
            {label}
          </Text>
          {href === '/alerts' && unseenCount > 0 && (
            <View
              aria-label={t`${unseenCount} unseen`}
              className="absolute top-2.5 right-2.5 size-2 rounded-full bg-danger"
            />
          )}
        </TapTarget>
      ))}
    </View>
  );
}
