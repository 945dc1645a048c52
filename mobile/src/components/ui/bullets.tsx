import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Bullets({ points }: { points: string[] }): ReactElement {
  return (
    <View className="gap-1.5">
      {points.map((point) => (
        <View key={point} className="flex-row gap-2">
          <Text variant="small" tone="muted" aria-hidden>
            •
          </Text>
          <Text variant="small" className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}
