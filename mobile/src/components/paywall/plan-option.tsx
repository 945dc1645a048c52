import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Icon, TapTarget, Text } from '@/components/ui';
import type { Offer } from '@/lib/billing';

import { planName, priceText, trialText } from './plan-text';

interface PlanOptionProps {
  offer: Offer;
  chosen: boolean;
  onPress: () => unknown;
}

export function PlanOption({ offer, chosen, ...props }: PlanOptionProps): ReactElement {
  return (
    <TapTarget
      role="radio"
      aria-checked={chosen}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-2.5 active:opacity-70 ${chosen ? 'border-accent' : 'border-surface'}`}
      {...props}
    >
      <Icon icon={chosen ? CircleCheck : Circle} tone={chosen ? 'accent' : 'muted'} size={22} />
      <View className="flex-1">
        <Text variant="strong">{planName(offer.planId)}</Text>
        <Text variant="small" tone="muted">
          {priceText(offer)}
        </Text>
      </View>
      {offer.trial && <Badge label={trialText(offer.trial)} tone="accent" />}
    </TapTarget>
  );
}
