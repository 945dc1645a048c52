import { t } from '@lingui/core/macro';
import { changeBrokerPassword, listAccounts, type AccountView } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import { failureMessage, useWrite } from '@/api';
import { Banner, Button, BoundField, ChoiceBar, Sheet } from '@/components/ui';

import { brokerPasswordInput, PasswordKinds } from './password-kinds';

interface PasswordFormProps {
  account: Pick<AccountView, 'id' | 'status' | 'mode'>;
  onClose: () => void;
}

export function PasswordSheet({ open, ...form }: PasswordFormProps & { open: boolean }): ReactElement {
  return (
    <Sheet title={t`Broker password`} open={open} onClose={form.onClose}>
      <PasswordForm {...form} />
    </Sheet>
  );
}

function PasswordForm({ account, onClose }: PasswordFormProps): ReactElement {
  const [kind, setKind] = useState<'master' | 'investor'>('master');
  const change = useWrite(changeBrokerPassword, { refreshes: [listAccounts], onSuccess: onClose });
  const form = useForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: changeBrokerPassword.body.pick({ password: true }) },
    onSubmit: ({ value }) => change.mutate({ params: { accountId: account.id }, body: { ...value, kind } }),
  });
  const replacesMaster = account.status === 'connected' && account.mode === 'trade';
  return (
    <>
      {replacesMaster && (
        <>
          <Banner
            tone="warning"
            title={t`Your current password still works`}
            message={t`It stays until the broker accepts the new one. The guard then reconnects, and closes nothing for a minute or two.`}
          />
          <ChoiceBar
            showsLabel
            label={t`Kind of password`}
            options={[
              { value: 'master', label: t`Master` },
              { value: 'investor', label: t`Investor` },
            ]}
            value={kind}
            onChange={setKind}
          />
        </>
      )}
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
      <Button
        label={
          !replacesMaster
            ? t`Save and reconnect`
            : kind === 'master'
              ? t`Replace password`
              : t`Switch to monitor only`
        }
        variant={kind === 'master' ? 'primary' : 'danger'}
        loading={change.isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
}
