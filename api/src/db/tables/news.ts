import type { NewsEvent } from '@risk-guardian/core/market';

export interface NewsTables {
  /** `source_id` is the id that an export gave the release. */
  news_events: NewsEvent & { source_id: string | null };
  /** One row, whose number rises with every write, so that a server notices another process's import cheaply. */
  news_revision: { revision: number };
}
