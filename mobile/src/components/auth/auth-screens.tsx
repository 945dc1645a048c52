import { t } from '@lingui/core/macro';
import { forgotPassword, resetPassword, signIn, signUp, verifyCode } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { call } from '@/api';
import { useSignInState } from '@/api/sign-in-state';
import { Banner, Button } from '@/components/ui';
import { deviceTimezone } from '@/lib/format';

import { CredentialsFlow, type CodeEntry } from './credentials-flow';

function verify({ email, attemptId, code }: CodeEntry): Promise<{ token: string }> {
  return call(verifyCode, { body: { email, attemptId, code } });
}

export function SignUpScreen(): ReactElement {
  return (
    <CredentialsFlow
      way="/sign-up"
      title={t`Sign up`}
      subtitle={t`We mail you a code to confirm the address.`}
      passwordLabel={t`Password`}
      isNewPassword
      submitLabel={t`Create account`}
      askForCode={(credentials) =>
        call(signUp, { body: { ...credentials, resetTimezone: deviceTimezone() } })
      }
      redeemCode={verify}
    >
      <Button
        label={t`I already have an account`}
        variant="ghost"
        onPress={() => router.replace('/sign-in')}
      />
    </CredentialsFlow>
  );
}

export function SignInScreen(): ReactElement {
  const expired = useSignInState((session) => session.expired);
  return (
    <CredentialsFlow
      way="/sign-in"
      title={t`Sign in`}
      subtitle={t`Your password, then a mailed code.`}
      passwordLabel={t`Password`}
      isNewPassword={false}
      submitLabel={t`Continue`}
      askForCode={(body) => call(signIn, { body })}
      redeemCode={verify}
      notice={
        expired && (
          <Banner
            title={t`Your session has ended`}
            message={t`Sign in to see whether your accounts are protected.`}
          />
        )
      }
    >
      <Button
        label={t`I forgot my password`}
        variant="ghost"
        onPress={() => router.push('/forgot-password')}
      />
    </CredentialsFlow>
  );
}

export function ForgotPasswordScreen(): ReactElement {
  return (
    <CredentialsFlow
      way="/forgot-password"
      title={t`Reset password`}
      subtitle={t`The new password takes effect once you enter the code we mail you. Other devices are signed out.`}
      passwordLabel={t`New password`}
      isNewPassword
      submitLabel={t`Send code`}
      askForCode={({ email }) => call(forgotPassword, { body: { email } })}
      redeemCode={(body) => call(resetPassword, { body })}
    />
  );
}
