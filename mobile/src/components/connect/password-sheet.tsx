import { t } from '@lingui/core/macro';
import { changeBrokerPassword, listAccounts } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { failureMessage, useWrite } from '@/api';
import { Button, BoundField, Sheet, toast } from '@/components/ui';

import { brokerPasswordInput, PasswordKinds } from './password-kinds';

interface PasswordFormProps {
  accountId: string;
  onClose: () => void;
}

export function PasswordSheet({ open, ...form }: PasswordFormProps & { open: boolean }): ReactElement {
  return (
    <Sheet title={t`Broker password`} open={open} onClose={form.onClose}>
      <PasswordForm {...form} />
    </Sheet>
  );
}

function PasswordForm({ accountId, onClose }: PasswordFormProps): ReactElement {
  const change = useWrite(changeBrokerPassword, {
    refreshes: [listAccounts],
    onSuccess: () => {
      onClose();
      toast({ tone: 'accent', title: t`Reconnecting with the new password` });
    },
  });
  const form = useForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: changeBrokerPassword.body },
    onSubmit: ({ value }) => change.mutate({ params: { accountId }, body: value }),
  });
  return (
    <>
      <form.Field name="password">
        {(field) => (
          <BoundField
            field={field}
            label={t`MetaTrader password`}
            hint={t`Your history, rules and locks stay as they are.`}
            error={change.error && failureMessage(change.error)}
            {...brokerPasswordInput}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <PasswordKinds />
      <Button label={t`Save and reconnect`} loading={change.isPending} onPress={() => form.handleSubmit()} />
    </>
  );
}
