import { t } from '@lingui/core/macro';
import { emailAddress, MIN_PASSWORD_LENGTH, givenPassword, newPassword } from '@risk-guardian/core/wire';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { failureMessage } from '@/api';
import { beginSession } from '@/api/sign-in-state';
import { Banner, Button, BoundField, Screen } from '@/components/ui';

import { awaitedCode, forgetAwaitedCode, saveAwaitedCode, type WayIn } from './awaited-code';
import { CodeStep } from './code-step';

interface Credentials {
  email: string;
  password: string;
}

export interface CodeEntry extends Credentials {
  attemptId: string;
  code: string;
}

interface CredentialsFlowProps {
  way: WayIn;
  title: string;
  subtitle: string;
  passwordLabel: string;
  /** Whether the password is being chosen, rather than checked. */
  isNewPassword: boolean;
  submitLabel: string;
  askForCode: (credentials: Credentials) => Promise<{ attemptId: string; codeLength: number }>;
  redeemCode: (entry: CodeEntry) => Promise<{ token: string }>;
  notice?: ReactNode;
  /** Links to the other ways in. */
  children?: ReactNode;
}

/** An address and a password, then the mailed code. Signing up, signing in and resetting all go this way. */
export function CredentialsFlow(props: CredentialsFlowProps): ReactElement {
  const { way, title, subtitle, passwordLabel, isNewPassword, submitLabel, askForCode, redeemCode } = props;
  const [awaited, setAwaited] = useState(() => (awaitedCode()?.way === way ? awaitedCode() : null));
  const [defaultValues] = useState({ email: awaited?.email ?? '', password: '' });
  const [password, setPassword] = useState('');
  // A new password is sent with the code, and a relaunch has forgotten it.
  const needsPasswordAgain = way === '/forgot-password' && awaited !== null && password === '';
  const schema = z.object({ email: emailAddress, password: isNewPassword ? newPassword : givenPassword });

  useEffect(() => {
    if (awaited) saveAwaitedCode(awaited);
    return () => forgetAwaitedCode(way);
  }, [awaited, way]);

  const redeem = useMutation({ mutationFn: redeemCode, onSuccess: ({ token }) => beginSession(token) });
  const ask = useMutation({
    mutationFn: askForCode,
    onSuccess(attempt, credentials) {
      setPassword(credentials.password);
      setAwaited({ ...attempt, way, email: credentials.email, askedAt: Date.now() });
    },
  });
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const credentials = schema.parse(value);
      if (credentials.email === awaited?.email) return setPassword(credentials.password);
      // The banner shows a failure.
      await ask.mutateAsync(credentials).catch(() => undefined);
    },
  });
  const submit = async (): Promise<void> => {
    if (!form.state.isSubmitting) await form.handleSubmit();
  };

  if (awaited && !needsPasswordAgain) {
    const { email, attemptId } = awaited;
    return (
      <CodeStep
        attempt={awaited}
        checking={redeem.isPending}
        error={redeem.error}
        onSubmit={(code) => redeem.mutate({ email, attemptId, password, code })}
        onBack={() => setAwaited(null)}
      />
    );
  }

  return (
    <Screen title={title} subtitle={subtitle} back>
      {needsPasswordAgain ? (
        <Banner
          message={t`A code has been mailed to you. Type your new password again, then enter the code.`}
        />
      ) : (
        props.notice
      )}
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
              onSubmitEditing={submit}
            />
          )}
        </form.Field>
        {ask.error && <Banner tone="danger" message={failureMessage(ask.error)} />}
        <View className="gap-1 pt-1">
          <Button
            label={needsPasswordAgain ? t`Continue` : submitLabel}
            loading={ask.isPending}
            onPress={submit}
          />
          {props.children}
        </View>
      </View>
    </Screen>
  );
}
