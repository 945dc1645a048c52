import type { NewsEvent } from '@risk-guardian/core/market';

export interface NewsTables {
  news_events: NewsEvent;
  /** One row, whose number rises with every write, so that a server notices another process's import cheaply. */
  news_revision: { revision: number };
}
