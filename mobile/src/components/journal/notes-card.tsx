import { t } from '@lingui/core/macro';
import { editTradeNotes, getTrade, tradeNotes, type JournalTrade } from '@risk-guardian/core/wire';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useWrite } from '@/api';
import { queryClient } from '@/api/cache';
import { keyOf } from '@/api/hooks';
import { Banner, Button, Card, Chip, confirm, Field, IconButton, Text, toast } from '@/components/ui';

import { replaceListedNotes } from './journal-pages';
import {
  changesOf,
  draftTags,
  setUnsavedNote,
  settleUnsavedNote,
  useUnsavedNote,
  withoutTag,
  withTypedTags,
  type UnsavedNote,
} from './note-drafts';

export function NotesCard({ accountId, trade }: { accountId: string; trade: JournalTrade }): ReactElement {
  const params = { accountId, tradeId: trade.id };
  const draft = useUnsavedNote(accountId, trade.id);
  const edits = draft ?? {};
  const note = edits.note ?? trade.note;
  const tags = draftTags(trade, edits);
  const issues =
    tradeNotes.safeParse({ note, tags: draftTags(trade, withTypedTags(edits)) }).error?.issues ?? [];
  const noteIssue = issues.find(({ path }) => path[0] === 'note')?.message;
  const tagIssue = issues.find(({ path }) => path[0] === 'tags')?.message;

  const write = useWrite(editTradeNotes);
  const keep = (next: UnsavedNote): void => setUnsavedNote(accountId, trade.id, next);

  function addTag(): void {
    if (!tagIssue) keep(withTypedTags(edits));
  }

  // The promise, unlike `mutate`'s callbacks, also settles after the screen has been left.
  async function save(): Promise<void> {
    const answer = await write.mutateAsync({ params, body: changesOf(edits) }).catch(() => null);
    if (!answer) return;
    queryClient.setQueryData(keyOf(getTrade, { params }), answer);
    replaceListedNotes(accountId, answer.trade);
    settleUnsavedNote(accountId, trade.id, edits);
    toast({ title: t`Note saved` });
  }

  async function discard(): Promise<void> {
    const discards = await confirm({
      title: t`Discard your changes?`,
      message: t`The note and tags go back to what was last saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (!discards) return;
    keep({});
    write.reset();
  }

  return (
    <Card>
      <Field
        multiline
        label={t`Note`}
        placeholder={t`Why did you take it, and how did it go?`}
        value={note}
        onChangeText={(typed) =>
          keep({ ...edits, note: typed === trade.note && !write.isPending ? undefined : typed })
        }
        error={noteIssue && t`The note ${noteIssue}.`}
      />
      <Field
        label={t`Tags`}
        placeholder={t`Breakout, early exit`}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        value={edits.typedTag ?? ''}
        onChangeText={(typedTag) => keep({ ...edits, typedTag })}
        onSubmitEditing={addTag}
        error={tagIssue && t`Tags ${tagIssue}.`}
        suffix={
          <IconButton
            icon={Plus}
            label={t`Add tag`}
            tone="accent"
            className="bg-transparent"
            onPress={addTag}
          />
        }
      />
      {tags.length > 0 && (
        <View className="-my-1.5 flex-row flex-wrap gap-x-2">
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon={X}
              accessibilityLabel={t`Remove tag ${tag}`}
              onPress={() => keep(withoutTag(trade, edits, tag))}
            />
          ))}
        </View>
      )}
      {draft && write.error && <Banner tone="danger" message={failureMessage(write.error)} />}
      <View className="flex-row gap-2">
        {draft && <Button label={t`Discard`} variant="secondary" className="flex-1" onPress={discard} />}
        <Button
          label={t`Save`}
          className="flex-1"
          disabled={!draft || issues.length > 0}
          loading={write.isPending}
          onPress={save}
        />
      </View>
      {draft && <Text variant="caption">{t`Your changes stay on this phone until you save them.`}</Text>}
    </Card>
  );
}
