import type { JournalTrade, TradeNotes } from '@risk-guardian/core/wire';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api';
import { storeStorage } from '@/storage';

/** Only what was changed on this phone, so that saving it leaves alone what another device has saved. */
export interface UnsavedNote {
  note?: string;
  addTags?: string[];
  removeTags?: string[];
  /** A tag that has been typed but not added yet. */
  typedTag?: string;
}

type Drafts = Record<string, UnsavedNote | undefined>;

/** Release 0.2.0 kept the whole note and every tag, changed or not. */
function upgradeDrafts(saved: unknown): Drafts {
  const drafts = Object.entries(saved as Record<string, { note: string; tags: string[]; typedTag: string }>);
  return Object.fromEntries(
    drafts.map(([key, { note, tags, typedTag }]) => [
      key,
      { note: note || undefined, addTags: tags, typedTag },
    ]),
  );
}

/** Kept on the phone until saved, so that going back, a failed save or a closed app loses nothing. */
const useDrafts = create(
  persist<Drafts>(() => ({}), {
    name: 'note-drafts',
    storage: storeStorage(),
    version: 1,
    migrate: upgradeDrafts,
  }),
);

onSessionEnd(() => useDrafts.setState({}, true));

export function useUnsavedNote(accountId: string, tradeId: string): UnsavedNote | undefined {
  return useDrafts((drafts) => drafts[`${accountId}:${tradeId}`]);
}

/** A draft that changes nothing is dropped. */
export function setUnsavedNote(accountId: string, tradeId: string, draft: UnsavedNote): void {
  const { note, addTags, removeTags, typedTag } = draft;
  const isEmpty = note === undefined && !addTags?.length && !removeTags?.length && !typedTag;
  useDrafts.setState({ [`${accountId}:${tradeId}`]: isEmpty ? undefined : draft });
}

/** Drops a draft that has been saved, unless more was typed while it was on its way. */
export function settleUnsavedNote(accountId: string, tradeId: string, saved: UnsavedNote): void {
  if (useDrafts.getState()[`${accountId}:${tradeId}`] === saved) setUnsavedNote(accountId, tradeId, {});
}

const isSameTag = (first: string, second: string): boolean => first.toLowerCase() === second.toLowerCase();
const without = (tags: string[] = [], others: string[] = []): string[] =>
  tags.filter((tag) => !others.some((other) => isSameTag(tag, other)));
const distinct = (tags: string[]): string[] =>
  tags.filter((tag, index) => tags.findIndex((other) => isSameTag(tag, other)) === index);

/** The trade's tags as the draft would leave them. */
export function draftTags({ tags }: JournalTrade, { addTags = [], removeTags }: UnsavedNote): string[] {
  return distinct([...without(tags, removeTags), ...addTags]);
}

/** Commas separate tags, and case does not make a new one. */
export function withTypedTags({ typedTag = '', ...draft }: UnsavedNote): UnsavedNote {
  const typed = typedTag.split(',').flatMap((tag) => tag.trim() || []);
  return {
    ...draft,
    addTags: distinct([...(draft.addTags ?? []), ...typed]),
    removeTags: without(draft.removeTags, typed),
  };
}

export function withoutTag(trade: JournalTrade, draft: UnsavedNote, tag: string): UnsavedNote {
  const saved = trade.tags.filter((other) => isSameTag(tag, other));
  return {
    ...draft,
    addTags: without(draft.addTags, [tag]),
    removeTags: [...(draft.removeTags ?? []), ...saved],
  };
}

export function changesOf(draft: UnsavedNote): TradeNotes {
  const { note, addTags, removeTags } = withTypedTags(draft);
  return { note, addTags, removeTags };
}
