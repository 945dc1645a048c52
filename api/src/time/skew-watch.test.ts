import { pino } from 'pino';
import { expect, test } from 'vitest';
import { ManualClock } from './manual-clock';
import { watchClockSkew } from './skew-watch';

test('the operator is told once of skew, and once of its end', async () => {
  const [clock, lines] = [new ManualClock(0), []];
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line).msg) });
  let skewMs;
  const watch = watchClockSkew({ clock, log }, () => skewMs);
  for (skewMs of [3000, 35_000, 36_000, 0]) await clock.advanceBy(30_000);
  await watch.close();
  expect(lines).toEqual([expect.stringContaining('35 s ahead'), expect.stringContaining('no longer')]);
});
