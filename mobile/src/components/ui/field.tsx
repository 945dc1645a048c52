import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { useStore, type AnyFieldApi } from '@tanstack/react-form';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { withUniwind } from 'uniwind';

import { IconButton } from './button';
import { Text } from './text';
import { useColor } from './theme';

// A sheet rises above the keyboard only for its own input, which throws in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : withUniwind(BottomSheetTextInput);

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search field, whose placeholder says what it is. The label is still read aloud. */
  hidesLabel?: boolean;
  error?: string | null;
  hint?: ReactNode;
  /** A unit, or a small control, at the end of the field. */
  suffix?: ReactNode;
  disabled?: boolean;
}

export function Field({
  label,
  hidesLabel,
  error,
  hint,
  suffix,
  disabled,
  secureTextEntry,
  className,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const placeholderColor = useColor('muted');
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  return (
    <View className={twMerge('gap-1.5', className)}>
      {!hidesLabel && (
        <Text variant="small" className="font-medium">
          {label}
        </Text>
      )}
      <View
        className={twMerge(
          'flex-row items-center rounded-touch border-[1.5px] border-transparent bg-well',
          focused && 'border-accent',
          error && 'border-danger',
          disabled && 'opacity-50',
        )}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          editable={!disabled}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={placeholderColor}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={twMerge(
            'min-h-12 min-w-0 flex-1 px-3 text-[16px] text-foreground web:outline-none',
            props.multiline && 'min-h-24 py-3 web:resize-none',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {typeof suffix === 'string' ? (
          <Text variant="small" tone="muted" className="pr-3">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? t`Hide what I typed` : t`Show what I typed`}
            tone="muted"
            className="bg-transparent"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** A `Field` bound to a TanStack Form field. */
export function BoundField({ field, error, ...props }: FieldProps & { field: AnyFieldApi }): ReactElement {
  const value: string = useStore(field.store, (state) => state.value);
  const issue: string | { message: string } | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  const message = typeof issue === 'object' ? issue.message : issue;
  // Schemas shared with the server word some messages to follow the field's name: "must be above 0".
  const sentence = message && /^[a-z]/.test(message) ? `${props.label} ${message}` : message;
  return (
    <Field
      value={value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={sentence ?? error}
      {...props}
    />
  );
}
