import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api';
import { storeStorage } from '@/storage';

export interface UnsavedNote {
  note: string;
  tags: string[];
  /** A tag that has been typed but not added yet. */
  typedTag: string;
}

/** Kept on the phone until saved, so that going back, a failed save or a closed app loses nothing. */
const useDrafts = create(
  persist(() => ({}) as Record<string, UnsavedNote | undefined>, {
    name: 'note-drafts',
    storage: storeStorage(),
  }),
);

onSessionEnd(() => useDrafts.setState({}, true));

export function useUnsavedNote(accountId: string, tradeId: string): UnsavedNote | undefined {
  return useDrafts((drafts) => drafts[`${accountId}:${tradeId}`]);
}

export function setUnsavedNote(accountId: string, tradeId: string, draft: UnsavedNote | undefined): void {
  useDrafts.setState({ [`${accountId}:${tradeId}`]: draft });
}

/** Drops a draft that has been saved, unless more was typed while it was on its way. */
export function settleUnsavedNote(accountId: string, tradeId: string, saved: UnsavedNote): void {
  if (useDrafts.getState()[`${accountId}:${tradeId}`] === saved)
    setUnsavedNote(accountId, tradeId, undefined);
}

/** The draft's tags with the typed ones. Commas separate tags, and case does not make a new one. */
export function allTags({ tags, typedTag }: UnsavedNote): string[] {
  const all = [...tags, ...typedTag.split(',').map((tag) => tag.trim())].filter(Boolean);
  return all.filter(
    (tag, index) => all.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}
