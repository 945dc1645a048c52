import { t } from '@lingui/core/macro';
import type { SymbolSpec } from '@risk-guardian/core/market';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Field, Icon, Row, Sheet, TapTarget, Text } from '@/components/ui';
import { matchesSearch } from '@/lib/search';

const MOST_SHOWN = 40;

type ListedSymbol = Pick<SymbolSpec, 'name' | 'description'>;

interface SymbolPickerProps {
  symbols: readonly ListedSymbol[];
  recents: readonly string[];
  value: string;
  onChange: (symbol: string) => void;
}

export function SymbolPicker({ onChange, ...choice }: SymbolPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { symbols, value } = choice;
  const description = symbols.find(({ name }) => name === value)?.description;
  return (
    <>
      <TapTarget
        role="button"
        aria-label={t`Symbol: ${value}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="figure" numberOfLines={1} className="shrink">
            {value}
          </Text>
          <Icon icon={ChevronDown} tone="accent" />
        </View>
        {description !== value && (
          <Text variant="caption" numberOfLines={1}>
            {description}
          </Text>
        )}
      </TapTarget>
      <Sheet tall title={t`Symbols`} open={open} onClose={() => setOpen(false)}>
        <SymbolList
          {...choice}
          onChange={(symbol) => {
            setOpen(false);
            onChange(symbol);
          }}
        />
      </Sheet>
    </>
  );
}

function SymbolList({ symbols, recents, value, onChange }: SymbolPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const matches = symbols.filter(({ name, description }) => matchesSearch(search, [name, description]));
  const hidden = matches.length - MOST_SHOWN;
  return (
    <>
      <Field
        label={t`Search`}
        placeholder={t`EURUSD, gold, US30…`}
        value={search}
        onChangeText={setSearch}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {search === '' && recents.length > 0 && (
        <View>
          <Text variant="label">{t`Recent`}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {recents.map((name) => (
              <Chip key={name} label={name} onPress={() => onChange(name)} />
            ))}
          </View>
        </View>
      )}
      <View className="-mx-4">
        {matches.slice(0, MOST_SHOWN).map(({ name, description }) => (
          <Row
            key={name}
            title={name}
            subtitle={description === name || description === '' ? undefined : description}
            trailing={name === value ? <Icon icon={Check} tone="accent" /> : null}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text tone="muted">{t`Your broker has no such symbol. Try fewer letters.`}</Text>
      )}
      {hidden > 0 && <Text variant="caption">{t`Search to see the other ${hidden}.`}</Text>}
    </>
  );
}
