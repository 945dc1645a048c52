import { t } from '@lingui/core/macro';
import { listAccounts, updateAccount, type AccountView } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { accountLabel, failureMessage, useOnline, useWrite } from '@/api';
import { Banner, BoundField, Button, Row, RowGroup, Sheet } from '@/components/ui';

import { FirmStep, type FirmChoice } from './firm-step';

interface FormProps {
  account: AccountView;
  onClose: () => void;
}

/** An empty name brings the default back. */
const nameForm = z
  .object({
    name: z
      .string()
      .trim()
      .transform((name): string | null | undefined => name || null),
  })
  .pipe(updateAccount.body.pick({ name: true }).required());

function NameForm({ account, onClose }: FormProps): ReactElement {
  const update = useWrite(updateAccount, { refreshes: [listAccounts], onSuccess: onClose });
  const form = useForm({
    defaultValues: { name: account.customName ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: nameForm },
    onSubmit: ({ value }) =>
      update.mutate({ params: { accountId: account.id }, body: nameForm.parse(value) }),
  });
  return (
    <>
      <form.Field name="name">
        {(field) => (
          <BoundField
            field={field}
            label={t`Name`}
            placeholder={account.customName === null ? accountLabel(account) : undefined}
            hint={t`Shown in the app, alerts and mail. Left empty, it is the firm, size and phase.`}
            error={update.error && failureMessage(update.error)}
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <Button label={t`Save`} loading={update.isPending} onPress={() => form.handleSubmit()} />
    </>
  );
}

function FirmForm({ account, onClose }: FormProps): ReactElement {
  const update = useWrite(updateAccount, { refreshes: [listAccounts], onSuccess: onClose });
  // The present firm's rule was acknowledged when it was chosen.
  const [choice, setChoice] = useState<FirmChoice>({
    firmId: account.firm?.id ?? null,
    acknowledgesHostedAccess: true,
  });
  return (
    <>
      {update.error && <Banner tone="danger" message={failureMessage(update.error)} />}
      <FirmStep
        choice={choice}
        onChange={setChoice}
        note={t`Your limits stay as they are. To take another firm’s, pick its preset under Rules.`}
        action={{
          label: t`Save`,
          loading: update.isPending,
          onPress: () => update.mutate({ params: { accountId: account.id }, body: choice }),
        }}
      />
    </>
  );
}

/** What the account is. Its name and firm can be changed. */
export function DetailRows({ account }: { account: AccountView }): ReactElement {
  const [editing, setEditing] = useState<'name' | 'firm' | null>(null);
  const online = useOnline();
  const close = (): void => setEditing(null);
  return (
    <>
      <RowGroup label={t`Account`}>
        <Row
          title={t`Name`}
          value={accountLabel(account)}
          disabled={!online}
          onPress={() => setEditing('name')}
        />
        <Row
          title={t`Firm`}
          value={account.firm?.name ?? t`None`}
          disabled={!online}
          onPress={() => setEditing('firm')}
        />
        <Row title={t`Login`} value={`${account.platform} ${account.login}`} />
        <Row title={t`Server`} value={account.server} />
      </RowGroup>
      <Sheet title={t`Rename account`} open={editing === 'name'} onClose={close}>
        <NameForm account={account} onClose={close} />
      </Sheet>
      <Sheet title={t`Change firm`} open={editing === 'firm'} onClose={close}>
        <FirmForm account={account} onClose={close} />
      </Sheet>
    </>
  );
}
