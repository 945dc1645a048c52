import { isLocked } from '@risk-guardian/core/rules';
import type { EditEffects } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Banner, Text } from '@/components/ui';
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

/** What an edit does: what it sets off, then the figures that it moves. */
export function EffectsView({
  effects,
  account,
}: {
  effects: EditEffects;
  account: KnownAccount;
}): ReactElement {
  const { rules, currency, serverTime } = account;
  const changes = figureChanges(effects, currency);
  const notes = effectNotes(effects, rules, currency, isLocked(effects.rules, serverTime));
  return (
    <>
      {changes.length > 0 && (
        <View className="gap-2 rounded-touch bg-well p-3">
          {changes.map((change) => (
            <ChangeLine key={change.label} {...change} />
          ))}
        </View>
      )}
      {notes.map(({ tone, title, message }) =>
        tone === 'muted' ? (
          <Text key={message} variant="caption">
            {message}
          </Text>
        ) : (
          <Banner key={title ?? message} tone={tone} title={title} message={message} />
        ),
      )}
    </>
  );
}
