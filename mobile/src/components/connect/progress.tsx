import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card, IconDisc, Text, useColor } from '@/components/ui';

const STATUSES = ['connecting', 'deployed', 'connected'] as const;

export function Progress({ status }: { status: (typeof STATUSES)[number] }): ReactElement {
  const accent = useColor('accent');
  const isDone = status === 'connected';
  const current = isDone ? STATUSES.length : STATUSES.indexOf(status);
  const steps = [
    { title: t`Connecting`, detail: t`Checking your login with the broker` },
    { title: t`Deploying`, detail: t`Reading your positions and history` },
    { title: t`Connected`, detail: t`The guard gets every tick` },
  ];
  return (
    <Card aria-live="polite" className="gap-4">
      {steps.map(({ title, detail }, index) => (
        <View key={title} className="flex-row items-center gap-3">
          {index === current ? (
            <ActivityIndicator aria-label={title} color={accent} className="size-9" />
          ) : (
            <IconDisc
              icon={index < current ? Check : Ellipsis}
              tone={index < current ? 'success' : 'muted'}
            />
          )}
          <View className="flex-1">
            <Text variant="strong" tone={index > current ? 'muted' : 'default'}>
              {title}
            </Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
      {!isDone && (
        <Text variant="caption">{t`This can take a few minutes, and goes on if you close the app.`}</Text>
      )}
    </Card>
  );
}
