import type { ComponentProps, ReactElement } from 'react';

import { Field } from './field';

/** A field with the phone's decimal keypad. Its text is read with `parseTyped`. */
export function DecimalField(props: ComponentProps<typeof Field>): ReactElement {
  return <Field inputMode="decimal" autoComplete="off" autoCorrect={false} selectTextOnFocus {...props} />;
}
