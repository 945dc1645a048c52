import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Field, type FieldProps } from './field';

// In a browser `selectTextOnFocus` selects a moment late, and the next key then wipes out the first.
const REPLACE_ON_FOCUS: Partial<FieldProps> =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };

/** A field with the phone's decimal keypad, where typing replaces the old value. Read it with `parseTyped`. */
export function DecimalField(props: FieldProps): ReactElement {
  return (
    <Field inputMode="decimal" autoComplete="off" autoCorrect={false} {...REPLACE_ON_FOCUS} {...props} />
  );
}
