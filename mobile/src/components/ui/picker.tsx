import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { matchesSearch } from '@/lib/search';

import { Field } from './field';
import { Icon } from './icon';
import { Row } from './rows';
import { Sheet, type SheetProps } from './sheet';
import { TapTarget } from './tap-target';
import { Text } from './text';

const SEARCH_FROM = 16;
const MOST_SHOWN = 60;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
}

interface Choice<Value> {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

type ChoiceSheetProps<Value> = Choice<Value> & Omit<SheetProps, 'children'> & { footer?: ReactNode };

/** One choice from a list. A long list gets a search field. */
export function ChoiceSheet<Value extends string | number>({
  options,
  value,
  onChange,
  footer,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet tall={options.length >= SEARCH_FROM} {...sheet}>
      <Options
        options={options}
        value={value}
        onChange={(chosen) => {
          sheet.onClose();
          onChange(chosen);
        }}
      />
      {footer}
    </Sheet>
  );
}

function Options<Value extends string | number>({ options, value, onChange }: Choice<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearch(search, [label, description]),
  );
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <Field
          label={t`Search`}
          placeholder={t`Part of its name`}
          value={search}
          onChangeText={setSearch}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <View className="-mx-4">
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Row
            key={option.value}
            title={option.label}
            subtitle={option.description}
            disabled={option.disabled}
            trailing={option.value === value ? <Icon icon={Check} tone="accent" /> : null}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text tone="muted">{t`Nothing matches. Try fewer letters.`}</Text>}
      {matches.length > MOST_SHOWN && <Text variant="caption">{t`Search to see the rest.`}</Text>}
    </>
  );
}

interface PickerFieldProps<Value> extends Choice<Value> {
  label: string;
  placeholder?: string;
  hint?: string;
  disabled?: boolean;
}

/** A form field that opens a `ChoiceSheet`. */
export function PickerField<Value extends string | number>({
  label,
  placeholder = t`Choose`,
  hint,
  disabled,
  ...choice
}: PickerFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? placeholder;
  return (
    <View className="gap-1.5">
      <Text variant="small" className="font-medium">
        {label}
      </Text>
      <TapTarget
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={twMerge(
          'min-h-12.5 flex-row items-center gap-2 rounded-touch bg-well px-3.5 py-2 active:opacity-70',
          disabled && 'opacity-50',
        )}
      >
        <Text tone={chosen ? 'default' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </TapTarget>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      <ChoiceSheet title={label} open={open} onClose={() => setOpen(false)} {...choice} />
    </View>
  );
}
