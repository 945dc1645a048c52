import { blackoutAt, eventsText, newsWindows, windowAt } from '../../schedule';
import { countText } from '../../values';
import type { TimingCheck } from './check';

export const checkNews: TimingCheck = ({ rules, news, now }) => {
  const minutes = rules.newsBlackoutMinutes;
  if (minutes === null || news.length === 0) return null;
  const window = windowAt(newsWindows(rules, news), now);
  const blackout = window
    ? { events: window.events, until: window.until - 1 }
    : blackoutAt(news, minutes, now);
  if (!blackout) return null;
  const early = window ? ', and a minute before that to be flat' : '';
  const message = `News blackout: ${eventsText(blackout.events)}, ${countText(minutes, 'minute')} either side${early}.`;
  return { reason: 'news', message, until: blackout.until };
};
