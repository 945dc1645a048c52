import { t } from '@lingui/core/macro';
import { CODE_LENGTH, resendCode } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useServerMode, useWrite } from '@/api';
import { Banner, Button, Screen, Text, toast } from '@/components/ui';
import { useDeviceCountdown } from '@/lib/device-countdown';

import type { AwaitedCode } from './awaited-code';
import { CodeInput } from './code-input';

const RESEND_WAIT_SECONDS = 30;

interface CodeStepProps {
  attempt: AwaitedCode;
  onSubmit: (code: string) => void;
  onBack: () => void;
  checking: boolean;
  error: Error | null;
}

export function CodeStep({ attempt, onSubmit, onBack, checking, error }: CodeStepProps): ReactElement {
  const { way, email, attemptId, codeLength } = attempt;
  const isLong = codeLength > CODE_LENGTH.usual;
  const [code, setCode] = useState('');
  const [submitted, setSubmitted] = useState<string>();
  const [waitSeconds, restartWait] = useDeviceCountdown(RESEND_WAIT_SECONDS);
  const mode = useServerMode();
  const resend = useWrite(resendCode, {
    onSuccess: () => {
      setCode('');
      restartWait();
      toast({ title: isLong ? t`Check your mail for the newest code` : t`A new code is on its way` });
    },
  });
  const failure = resend.error ?? (code === submitted ? error : null);

  const submit = (entered: string): void => {
    resend.reset();
    setSubmitted(entered);
    onSubmit(entered);
  };

  return (
    <Screen
      title={t`Enter your code`}
      subtitle={
        isLong
          ? t`Use the newest ${codeLength}-digit code mailed to ${email} in the last 10 minutes.`
          : t`Look for six digits in the mail sent to ${email}. They last 10 minutes.`
      }
      back={onBack}
    >
      <CodeInput
        length={codeLength}
        code={code}
        isWrong={failure !== null}
        onChange={setCode}
        onComplete={submit}
      />
      {failure && (
        <Text variant="small" tone="danger" role="alert">
          {failureMessage(failure)}
        </Text>
      )}
      {isLong && way === '/sign-in' && (
        <Text variant="caption">{t`If no mail comes, go back and check your password.`}</Text>
      )}
      {mode === 'sandbox' && (
        <Banner
          title={t`The sandbox sends no mail`}
          message={t`Your code is printed in the terminal where the server runs.`}
        />
      )}
      {mode === 'scripted' && (
        <Banner
          title={t`Scripted mode sends no mail`}
          message={t`Your code is at /sandbox/mail?to=${email}`}
        />
      )}
      <View className="gap-2 pt-1">
        <Button
          label={t`Verify`}
          loading={checking}
          disabled={code.length < codeLength}
          onPress={() => submit(code)}
        />
        <Button
          label={waitSeconds > 0 ? t`Send a new code in ${waitSeconds} s` : t`Send a new code`}
          variant="ghost"
          disabled={waitSeconds > 0}
          loading={resend.isPending}
          onPress={() => resend.mutate({ body: { email, attemptId } })}
        />
      </View>
    </Screen>
  );
}
