import { isLocked } from '@risk-guardian/core/rules';
import type { EditEffects } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { AmountsShown, Banner, Text } from '@/components/ui';
import { effectNotes, figureChanges, type FigureChange } from '@/lib/rules/effect-words';

export function ChangeLine({ label, from, to }: FigureChange): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="small" tone="muted" className="grow text-right tabular-nums">
        {`${from} → `}
        <Text variant="small" className="font-semibold">
          {to}
        </Text>
      </Text>
    </View>
  );
}

interface EffectsViewProps {
  effects: EditEffects;
  account: KnownAccount;
  /** Under a field that is being typed in: headlines only, so that the sheet hardly moves from one digit to the next. */
  isBrief?: boolean;
}

/** What an edit does: the figures that it moves, then what it sets off. Consent needs them, so they are never hidden. */
export function EffectsView({ effects, account, isBrief }: EffectsViewProps): ReactElement {
  const { rules, currency, serverTime } = account;
  const changes = figureChanges(effects, currency);
  const notes = effectNotes(effects, rules, currency, isLocked(effects.rules, serverTime));
  return (
    <AmountsShown>
      {changes.length > 0 && (
        <View className="gap-2 rounded-touch bg-well p-3">
          {changes.map((change) => (
            <ChangeLine key={change.label} {...change} />
          ))}
        </View>
      )}
      {notes.map(({ tone, title, message }) =>
        isBrief || tone === 'muted' ? (
          <Text key={title ?? message} variant="caption" tone={tone} className={title && 'font-semibold'}>
            {title ?? message}
          </Text>
        ) : (
          <Banner key={title ?? message} tone={tone} title={title} message={message} />
        ),
      )}
    </AmountsShown>
  );
}
