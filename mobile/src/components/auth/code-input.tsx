import { t } from '@lingui/core/macro';
import { CODE_LENGTH, mailedCode } from '@risk-guardian/core/wire';
import { InputOTP, REGEXP_ONLY_DIGITS } from 'heroui-native/input-otp';
import type { ReactElement } from 'react';

import { Field } from '@/components/ui';

interface CodeInputProps {
  length: number;
  code: string;
  isWrong: boolean;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
}

/** A box for each digit, or one field for a code too long for that. */
export function CodeInput({ length, code, isWrong, onChange, onComplete }: CodeInputProps): ReactElement {
  if (length > CODE_LENGTH.usual) {
    return (
      <Field
        autoFocus
        label={t`Code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => {
          const digits = text.replace(/\D/g, '').slice(0, length);
          onChange(digits);
          if (digits.length === length && digits !== code) onComplete(digits);
        }}
      />
    );
  }
  return (
    <InputOTP
      maxLength={length}
      value={code}
      onChange={onChange}
      onComplete={onComplete}
      pattern={REGEXP_ONLY_DIGITS}
      pasteTransformer={(text) => mailedCode.safeParse(text).data ?? text}
      isInvalid={isWrong}
      variant="secondary"
      animation="disable-all"
      className="py-2 web:[&_input]:opacity-0"
      textInputProps={{ 'aria-label': t`Code`, autoFocus: true }}
    >
      {Array.from({ length }, (_, index) => (
        <InputOTP.Slot
          key={index}
          index={index}
          className={`h-14 flex-1 rounded-touch bg-well ${index === code.length || isWrong ? 'web:outline-solid' : ''}`}
        />
      ))}
    </InputOTP>
  );
}
