import { MINUTE_MS } from '../../values';
import type { TimingCheck } from './check';

export const checkNews: TimingCheck = ({ rules: { newsBlackoutMinutes }, news, now }) => {
  if (newsBlackoutMinutes === null) return null;
  const windowMs = newsBlackoutMinutes * MINUTE_MS;
  const event = news.find(({ at }) => Math.abs(at - now) <= windowMs);
  if (!event) return null;
  // Blackouts that overlap end together.
  const until = news.reduce(
    (end, { at }) => (at - windowMs <= end ? Math.max(end, at + windowMs) : end),
    now,
  );
  const message = `News blackout: ${event.title} (${event.currency}), ${newsBlackoutMinutes} minutes either side.`;
  return { reason: 'news', message, until };
};
