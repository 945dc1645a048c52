import { t } from '@lingui/core/macro';
import { mailedCode, resendCode } from '@risk-guardian/core/wire';
import { InputOTP, REGEXP_ONLY_DIGITS } from 'heroui-native/input-otp';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useServerMode, useWrite } from '@/api';
import { Banner, Button, Screen, Text, toast } from '@/components/ui';
import { useDeviceCountdown } from '@/lib/device-countdown';

const CODE_LENGTH = 6;
const RESEND_WAIT_SECONDS = 30;

export interface Attempt {
  email: string;
  attemptId: string;
}

interface CodeStepProps {
  attempt: Attempt;
  onSubmit: (code: string) => void;
  onBack: () => void;
  checking: boolean;
  error: Error | null;
}

export function CodeStep({ attempt, onSubmit, onBack, checking, error }: CodeStepProps): ReactElement {
  const { email, attemptId } = attempt;
  const [code, setCode] = useState('');
  const [submitted, setSubmitted] = useState<string>();
  const [waitSeconds, restartWait] = useDeviceCountdown(RESEND_WAIT_SECONDS);
  const mode = useServerMode();
  const resend = useWrite(resendCode, {
    onSuccess: () => {
      setCode('');
      restartWait();
      toast({ title: t`A new code is on its way` });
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
      subtitle={t`Look for six digits in the mail sent to ${email}. They last 10 minutes.`}
      back={onBack}
    >
      <InputOTP
        maxLength={CODE_LENGTH}
        value={code}
        onChange={setCode}
        onComplete={submit}
        pattern={REGEXP_ONLY_DIGITS}
        pasteTransformer={(text) => mailedCode.safeParse(text).data ?? text}
        isInvalid={failure !== null}
        variant="secondary"
        animation="disable-all"
        className="py-2 web:[&_input]:opacity-0"
        textInputProps={{ 'aria-label': t`Code`, autoFocus: true }}
      >
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputOTP.Slot
            key={index}
            index={index}
            className={`h-14 flex-1 rounded-touch bg-well ${index === code.length || failure ? 'web:outline-solid' : ''}`}
          />
        ))}
      </InputOTP>
      {failure && (
        <Text variant="small" tone="danger" role="alert">
          {failureMessage(failure)}
        </Text>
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
          disabled={code.length < CODE_LENGTH}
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
