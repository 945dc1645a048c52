import { t } from '@lingui/core/macro';
import type { Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecimalField } from '@/components/ui';
import type { Typed } from '@/lib/typed-decimal';

type Level = 'sl' | 'tp';

interface LevelFieldsProps {
  texts: Record<Level, string>;
  typed: Record<Level, Typed>;
  onChange: (level: Level, text: string) => void;
  hintFor: (price: Decimal) => string | undefined;
  isStopRequired?: boolean;
  disabled?: boolean;
}

/** Stop-loss and take-profit, side by side, each with what it would mean. */
export function LevelFields({
  texts,
  typed,
  onChange,
  hintFor,
  isStopRequired,
  disabled,
}: LevelFieldsProps): ReactElement {
  const hint = ({ value }: Typed): string => (value && hintFor(value)) ?? t`Not set`;
  return (
    <View className="flex-row gap-3">
      <DecimalField
        className="flex-1"
        label={t`Stop-loss`}
        placeholder={isStopRequired ? t`Required` : t`Price`}
        value={texts.sl}
        onChangeText={(text) => onChange('sl', text)}
        error={typed.sl.problem}
        hint={hint(typed.sl)}
        disabled={disabled}
      />
      <DecimalField
        className="flex-1"
        label={t`Take-profit`}
        placeholder={t`Price`}
        value={texts.tp}
        onChangeText={(text) => onChange('tp', text)}
        error={typed.tp.problem}
        hint={hint(typed.tp)}
        disabled={disabled}
      />
    </View>
  );
}
