import { t } from '@lingui/core/macro';
import { platform } from '@risk-guardian/core/market';
import { connectionRequest } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { failureMessage } from '@/api';
import { Banner, Button, BoundField, ChoiceBar } from '@/components/ui';

import { brokerPasswordInput, PasswordKinds } from './password-kinds';

const brokerLogin = connectionRequest.pick({ platform: true, server: true, login: true, password: true });
type BrokerLogin = z.output<typeof brokerLogin>;

interface LoginStepProps {
  /** The step stays mounted while hidden, so that going back to the firm loses nothing typed. */
  visible: boolean;
  initial: Omit<BrokerLogin, 'password'>;
  pending: boolean;
  error: Error | null;
  onSubmit: (login: BrokerLogin) => void;
}

export function LoginStep({
  visible,
  initial,
  pending,
  error,
  onSubmit,
}: LoginStepProps): ReactElement | null {
  const form = useForm({
    defaultValues: { ...initial, password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: brokerLogin },
    onSubmit: ({ value }) => onSubmit(brokerLogin.parse(value)),
  });
  if (!visible) return null;

  return (
    <View className="gap-4 pt-2">
      <form.Field name="platform">
        {(field) => (
          <ChoiceBar
            showsLabel
            label={t`Platform`}
            options={platform.options.map((value) => ({ value, label: value }))}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="server">
        {(field) => (
          <BoundField
            field={field}
            label={t`Server`}
            placeholder={t`As in MetaTrader’s login window`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="login">
        {(field) => (
          <BoundField
            field={field}
            label={t`Login`}
            placeholder={t`The account’s number`}
            inputMode="numeric"
            autoComplete="off"
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <BoundField
            field={field}
            label={t`Password`}
            {...brokerPasswordInput}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <PasswordKinds />
      {error && <Banner tone="danger" message={failureMessage(error)} />}
      <Button label={t`Connect`} loading={pending} onPress={() => form.handleSubmit()} />
    </View>
  );
}
