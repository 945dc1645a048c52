import { t } from '@lingui/core/macro';
import { PLAN_TRIGGER_LABELS } from '@risk-guardian/core/coach';
import { listIfThenPlans } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRead } from '@/api';
import { Badge, Button, EmptyStateCard, LoadFailure, Icon, Skeleton, TapTarget, Text } from '@/components/ui';

export function Plans(): ReactElement {
  const { data, error, refetch } = useRead(listIfThenPlans, {});
  if (!data) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={2} />;

  const add = <Button label={t`New plan`} icon={Plus} onPress={() => router.push('/coach/plan')} />;
  if (data.plans.length === 0) {
    return (
      <EmptyStateCard
        icon={ListChecks}
        title={t`No if-then plans yet`}
        message={t`Decide now what you will do when a rule stops you. You will see it at that moment.`}
      >
        {add}
      </EmptyStateCard>
    );
  }
  return (
    <>
      {data.plans.map(({ id, trigger, action, active }) => {
        const condition = PLAN_TRIGGER_LABELS[trigger];
        return (
          <TapTarget
            key={id}
            role="button"
            onPress={() => router.push({ pathname: '/coach/plan', params: { planId: id } })}
            className="flex-row items-center gap-2 rounded-card bg-surface p-4 active:opacity-70"
          >
            <View className="flex-1 gap-0.5">
              <Text variant="caption">{t`If ${condition}`}</Text>
              <Text tone={active ? 'default' : 'muted'}>{action}</Text>
            </View>
            {!active && <Badge label={t`Off`} />}
            <Icon icon={ChevronRight} tone="muted" size={18} />
          </TapTarget>
        );
      })}
      {add}
    </>
  );
}
