import { t } from '@lingui/core/macro';
import { emailAddress, MIN_PASSWORD_LENGTH, givenPassword, newPassword } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { failureMessage } from '@/api';
import { beginSession } from '@/api/sign-in-state';
import { Banner, Button, BoundField, Screen } from '@/components/ui';

import { CodeStep, type Attempt } from './code-step';

interface Credentials {
  email: string;
  password: string;
}

interface CredentialsFlowProps {
  title: string;
  subtitle: string;
  passwordLabel: string;
  /** Whether the password is being chosen, rather than checked. */
  isNewPassword: boolean;
  submitLabel: string;
  askForCode: (credentials: Credentials) => Promise<{ attemptId: string }>;
  redeemCode: (entry: Attempt & Credentials & { code: string }) => Promise<{ token: string }>;
  notice?: ReactNode;
  /** Links to the other ways in. */
  children?: ReactNode;
}

/** An address and a password, then the mailed code. Signing up, signing in and resetting all go this way. */
export function CredentialsFlow(props: CredentialsFlowProps): ReactElement {
  const { title, subtitle, passwordLabel, isNewPassword, submitLabel, askForCode, redeemCode } = props;
  const [asked, setAsked] = useState<Attempt & Credentials>();
  const schema = z.object({ email: emailAddress, password: isNewPassword ? newPassword : givenPassword });

  const ask = useMutation({
    mutationFn: askForCode,
    onSuccess: ({ attemptId }, credentials) => setAsked({ ...credentials, attemptId }),
  });
  const redeem = useMutation({ mutationFn: redeemCode, onSuccess: ({ token }) => beginSession(token) });
  const form = useForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => ask.mutate(schema.parse(value)),
  });

  if (asked) {
    return (
      <CodeStep
        attempt={asked}
        checking={redeem.isPending}
        error={redeem.error}
        onSubmit={(code) => redeem.mutate({ ...asked, code })}
        onBack={() => setAsked(undefined)}
      />
    );
  }

  return (
    <Screen title={title} subtitle={subtitle} back>
      {props.notice}
      <View className="gap-4 pt-2">
        <form.Field name="email">
          {(field) => (
            <BoundField
              field={field}
              label={t`E-mail`}
              placeholder="name@example.com"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.Field>
        <form.Field name="password">
          {(field) => (
            <BoundField
              field={field}
              label={passwordLabel}
              hint={isNewPassword ? t`At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
              secureTextEntry
              autoComplete={isNewPassword ? 'new-password' : 'current-password'}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
        {ask.error && <Banner tone="danger" message={failureMessage(ask.error)} />}
        <View className="gap-1 pt-1">
          <Button label={submitLabel} loading={ask.isPending} onPress={() => form.handleSubmit()} />
          {props.children}
        </View>
      </View>
    </Screen>
  );
}
