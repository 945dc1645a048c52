import { t } from '@lingui/core/macro';
import {
  PLAN_TRIGGER_LABELS,
  planFields,
  type Plan,
  type PlanFields,
  type PlanTrigger,
} from '@risk-guardian/core/coach';
import {
  createIfThenPlan,
  deleteIfThenPlan,
  editIfThenPlan,
  listIfThenPlans,
} from '@risk-guardian/core/wire';
import { useForm, useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useState, type ReactElement } from 'react';

import { failureMessage, useRead, useWrite } from '@/api';
import {
  Banner,
  Button,
  confirm,
  EmptyStateCard,
  LoadFailure,
  BoundField,
  goBack,
  PickerField,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Switch,
  useLeaveGuard,
} from '@/components/ui';

const NEW_PLAN: PlanFields = { trigger: 'coolOff', action: '', active: true };
const TRIGGERS = Object.entries(PLAN_TRIGGER_LABELS).map(([value, label]) => ({
  value: value as PlanTrigger,
  label,
}));

export function PlanScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const { data, error, refetch } = useRead(listIfThenPlans, {});
  // The form keeps the plan it opened with, so that saving or deleting does not pull it from under the screen.
  const [opened, setOpened] = useState<Plan>();
  const listed = data?.plans.find(({ id }) => id === planId);
  if (listed && !opened) setOpened(listed);

  if (planId === undefined || opened) return <PlanForm plan={opened} />;
  return (
    <Screen back>
      {data && (
        <EmptyStateCard icon={ListChecks} title={t`This plan is gone`} message={t`It has been deleted.`} />
      )}
      {!data && (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />)}
    </Screen>
  );
}

function PlanForm({ plan }: { plan: Plan | undefined }): ReactElement {
  const options = { refreshes: [listIfThenPlans] };
  const creation = useWrite(createIfThenPlan, options);
  const edit = useWrite(editIfThenPlan, options);
  const deletion = useWrite(deleteIfThenPlan, options);
  const writes = [creation, edit, deletion];
  const failure = writes.find((write) => write.error)?.error;
  const isDone = writes.some((write) => write.isSuccess);

  const form = useForm({
    defaultValues: plan ? { trigger: plan.trigger, action: plan.action, active: plan.active } : NEW_PLAN,
    validators: { onSubmit: planFields },
    // Awaited, so that the button takes no second tap meanwhile. A failure shows in the banner.
    onSubmit: ({ value: body }) =>
      Promise.allSettled([
        plan ? edit.mutateAsync({ params: { planId: plan.id }, body }) : creation.mutateAsync({ body }),
      ]),
  });
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  useLeaveGuard(isChanged && !isDone);
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  async function askToDelete(planId: string): Promise<void> {
    const deletes = await confirm({
      title: t`Delete this plan?`,
      message: t`To keep it for later, switch it off instead.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (deletes) deletion.mutate({ params: { planId } });
  }

  return (
    <Screen
      back
      title={plan ? t`Edit plan` : t`New plan`}
      footer={
        <Button
          label={t`Save plan`}
          loading={creation.isPending || edit.isPending}
          disabled={isDone}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <form.Field name="trigger">
        {(field) => (
          <PickerField
            label={t`If`}
            options={TRIGGERS}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="action">
        {(field) => (
          <BoundField
            multiline
            field={field}
            label={t`Your plan`}
            placeholder={t`Close the charts and walk for 20 minutes`}
          />
        )}
      </form.Field>
      <form.Field name="active">
        {(field) => (
          <RowGroup>
            <Row
              title={t`Show when it happens`}
              trailing={
                <Switch
                  label={t`Show when it happens`}
                  value={field.state.value}
                  onChange={field.handleChange}
                />
              }
            />
          </RowGroup>
        )}
      </form.Field>
      {failure && <Banner tone="danger" message={failureMessage(failure)} />}
      {plan && (
        <Button
          variant="dangerSoft"
          label={t`Delete plan`}
          loading={deletion.isPending}
          onPress={() => askToDelete(plan.id)}
        />
      )}
    </Screen>
  );
}
