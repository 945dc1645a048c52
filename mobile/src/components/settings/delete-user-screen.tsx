import { t } from '@lingui/core/macro';
import { deleteMe } from '@risk-guardian/core/wire';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { failureMessage, endSession, hasErrorCode, useAccountList, useWrite } from '@/api';
import { useEntitlement } from '@/components/paywall/use-subscription';
import { Banner, Button, BoundField, Screen, Text, toast } from '@/components/ui';

export function DeleteUserScreen(): ReactElement {
  const accounts = useAccountList().data ?? [];
  const hasPositions = accounts.some(({ positions }) => positions.length > 0);
  const hasOrders = accounts.some(({ orders }) => orders.length > 0);
  const entitlement = useEntitlement().data;
  const isBilledByStore = entitlement?.source === 'apple' || entitlement?.source === 'google';
  const deletion = useWrite(deleteMe, {
    onSuccess() {
      endSession();
      toast({ title: t`Your account has been deleted` });
    },
  });
  const form = useForm({
    defaultValues: { password: '' },
    validators: { onSubmit: deleteMe.body },
    listeners: { onChange: () => deletion.reset() },
    onSubmit: ({ value }) => deletion.mutate({ body: value }),
  });
  const problem = deletion.error && failureMessage(deletion.error);
  const isWrongPassword = hasErrorCode(deletion.error, 'wrongPassword');

  return (
    <Screen
      back
      title={t`Delete account`}
      footer={
        <Button
          variant="danger"
          label={t`Delete everything`}
          loading={deletion.isPending}
          onPress={() => void form.handleSubmit()}
        />
      }
    >
      <Text>
        {t`This disconnects every broker account, and deletes your rules, journal, plans, log and partner. It cannot be undone. Nothing changes at your broker.`}
      </Text>
      {hasPositions && (
        <Banner
          tone="warning"
          message={t`You have open positions. They stay open, and nothing will protect them.`}
        />
      )}
      {hasOrders && (
        <Banner
          tone="warning"
          message={t`You have pending orders. They stay at your broker, and can fill with nothing to protect them.`}
        />
      )}
      {isBilledByStore && (entitlement.willRenew || entitlement.isOnHold) && (
        <Banner
          tone="warning"
          message={t`Your subscription keeps renewing until you cancel it in your app store.`}
        />
      )}
      <form.Field name="password">
        {(field) => (
          <BoundField
            field={field}
            label={t`Password`}
            hint={t`The one you sign in with, not your broker’s.`}
            error={isWrongPassword ? problem : null}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
          />
        )}
      </form.Field>
      {problem && !isWrongPassword && <Banner tone="danger" message={problem} />}
    </Screen>
  );
}
