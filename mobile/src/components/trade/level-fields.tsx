import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DecimalField } from '@/components/ui';
import { levelNote, type Level, type LevelBasis } from '@/lib/trade/levels';
import type { Typed } from '@/lib/typed-decimal';

interface LevelFieldsProps {
  texts: Record<Level, string>;
  typed: Record<Level, Typed>;
  onChange: (level: Level, text: string) => void;
  /** Null while there is no price to measure from. */
  basis: LevelBasis | null;
  context: OrderContext | undefined;
  disabled?: boolean;
}

/** Stop-loss and take-profit, side by side, each with where it belongs or what it would mean. */
export function LevelFields({ texts, typed, onChange, basis, context, disabled }: LevelFieldsProps): ReactElement {
  const sl = levelNote('sl', typed.sl, basis, context);
  const tp = levelNote('tp', typed.tp, basis, context);
  const rules = context?.rules.armed ? context.rules : null;
  const needsTarget = Boolean(rules?.minRR);
  const needsStop = needsTarget || Boolean(rules?.requireSL || rules?.riskPerTradePct);
  return (
    <View className="flex-row gap-3">
      <DecimalField
        className="flex-1"
        label={t`Stop-loss`}
        placeholder={needsStop ? t`Required` : t`Optional`}
        value={texts.sl}
        onChangeText={(text) => onChange('sl', text)}
        error={sl.error}
        hint={sl.hint}
        disabled={disabled}
      />
      <DecimalField
        className="flex-1"
        label={t`Take-profit`}
        placeholder={needsTarget ? t`Required` : t`Optional`}
        value={texts.tp}
        onChangeText={(text) => onChange('tp', text)}
        error={tp.error}
        hint={tp.hint}
        disabled={disabled}
      />
    </View>
  );
}
