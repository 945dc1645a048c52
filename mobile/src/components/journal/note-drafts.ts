import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api';
import { storeStorage } from '@/storage';

export interface NoteDraft {
  note: string;
  tags: string[];
  /** A tag that has been typed but not added yet. */
  typedTag: string;
}

/** Kept on the phone until saved, so that going back, a failed save or a closed app loses nothing. */
const useDrafts = create(
  persist(() => ({}) as Record<string, NoteDraft | undefined>, {
    name: 'note-drafts',
    storage: storeStorage(),
  }),
);

onSessionEnd(() => useDrafts.setState({}, true));

export function useNoteDraft(accountId: string, tradeId: string): NoteDraft | undefined {
  return useDrafts((drafts) => drafts[`${accountId}:${tradeId}`]);
}

export function setNoteDraft(accountId: string, tradeId: string, draft: NoteDraft | undefined): void {
  useDrafts.setState({ [`${accountId}:${tradeId}`]: draft });
}

/** Drops a draft that has been saved, unless more was typed while it was on its way. */
export function settleNoteDraft(accountId: string, tradeId: string, saved: NoteDraft): void {
  if (useDrafts.getState()[`${accountId}:${tradeId}`] === saved) setNoteDraft(accountId, tradeId, undefined);
}

/** The draft's tags with the typed ones. Commas separate tags, and case does not make a new one. */
export function allTags({ tags, typedTag }: NoteDraft): string[] {
  const all = [...tags, ...typedTag.split(',').map((tag) => tag.trim())].filter(Boolean);
  return all.filter(
    (tag, index) => all.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}
