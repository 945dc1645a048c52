import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactElement } from 'react';

import { DecimalField } from '@/components/ui';
import type { Level } from '@/lib/trade/levels';

type LevelFieldProps = Omit<ComponentProps<typeof DecimalField>, 'label'> & {
  level: Level;
  isRequired: boolean | undefined;
};

/** A stop-loss or a take-profit. The two share a row. */
export function LevelField({ level, isRequired, ...field }: LevelFieldProps): ReactElement {
  return (
    <DecimalField
      className="flex-1"
      label={level === 'sl' ? t`Stop-loss` : t`Take-profit`}
      placeholder={isRequired ? t`Required` : t`Optional`}
      {...field}
    />
  );
}
