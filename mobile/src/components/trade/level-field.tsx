import { t } from '@lingui/core/macro';
import type { SymbolSpec } from '@risk-guardian/core/market';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ChoiceSheet, DecimalField, Icon, TapTarget, Text } from '@/components/ui';
import { pipSize, pointSize, unitsOf, type Level, type LevelUnit } from '@/lib/trade/units';

/** The unit's button brings its own space, and a long price needs all that is left. */
const UP_TO_THE_UNIT = { paddingRight: 0 };

interface UnitProps {
  level: Level;
  unit: LevelUnit;
  /** Undefined until the symbol has been read, when only a price can be typed. */
  symbol: SymbolSpec | undefined;
  currency: string | undefined;
  onChangeUnit: (unit: LevelUnit) => void;
  disabled?: boolean;
}

type LevelFieldProps = Omit<ComponentProps<typeof DecimalField>, 'label'> &
  UnitProps & { isRequired: boolean | undefined };

/** A stop-loss or a take-profit, in the unit that the trader thinks in. The two share a row. */
export function LevelField(props: LevelFieldProps): ReactElement {
  const { level, isRequired, unit, symbol, currency, onChangeUnit, ...field } = props;
  return (
    <DecimalField
      className="flex-1"
      style={UP_TO_THE_UNIT}
      label={level === 'sl' ? t`Stop-loss` : t`Take-profit`}
      placeholder={isRequired ? t`Required` : t`Optional`}
      suffix={
        <UnitPicker
          level={level}
          unit={unit}
          symbol={symbol}
          currency={currency}
          onChangeUnit={onChangeUnit}
          disabled={field.disabled}
        />
      }
      {...field}
    />
  );
}

function UnitPicker({
  level,
  unit,
  symbol,
  currency,
  onChangeUnit,
  disabled,
}: UnitProps): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (!symbol || !currency) return null;

  const [pip, point] = [pipSize(symbol) ?? '', pointSize(symbol)];
  const units = {
    price: { short: t`price`, label: t`Price`, description: t`Stays where you put it` },
    pips: { short: t`pips`, label: t`Pips`, description: t`From the entry. A pip is ${pip}` },
    points: {
      short: t`pts`,
      label: t`Points`,
      description: t`From the entry. A point is ${point}, as in MetaTrader`,
    },
    money: {
      short: currency,
      label: t`Money`,
      description:
        level === 'sl'
          ? t`What this volume loses there, before costs`
          : t`What this volume gains there, before costs`,
    },
  };
  const title = level === 'sl' ? t`Stop-loss unit` : t`Take-profit unit`;
  return (
    <>
      <TapTarget
        role="button"
        aria-label={`${title}: ${units[unit].label}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className="min-h-12 min-w-11 flex-row items-center justify-end pr-1.5 active:opacity-60"
      >
        <Text variant="caption" tone="accent" className="font-medium">
          {units[unit].short}
        </Text>
        <Icon icon={ChevronDown} tone="accent" size={14} />
      </TapTarget>
      <ChoiceSheet
        title={title}
        open={isOpen}
        onClose={() => setOpen(false)}
        options={unitsOf(symbol).map((value) => ({ value, ...units[value] }))}
        value={unit}
        onChange={onChangeUnit}
      />
    </>
  );
}
