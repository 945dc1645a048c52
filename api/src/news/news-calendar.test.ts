import { DAY_MS, HOUR_MS, SECOND_MS, WEEK_MS } from '@risk-guardian/core/values';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../db/open';
import { openTestDatabase } from '../db/testing/test-database';
import { scratchFolder } from '../testing/scratch-folder';
import { runCommand } from '../testing/server-process';
import { ManualClock } from '../time/manual-clock';
import { importNews } from './import-news';
import { NewsCalendar } from './news-calendar';
import { storedNews } from './news-store';

const NOW = Date.parse('2027-01-12T10:00Z');
const event = (title, afterMs, impact = 'high') => ({ currency: 'USD', title, impact, at: NOW + afterMs });

async function openCalendar(db, mode) {
  const clock = new ManualClock(NOW);
  const calendar = await NewsCalendar.open({ db, clock, mode, log: pino({ enabled: false }) });
  onTestFinished(() => calendar.close());
  return { calendar, clock };
}

describe('importing', () => {
  test('again changes nothing, across several slices', async () => {
    const db = await openTestDatabase();
    const events = Array.from({ length: 450 }, (_, index) => event(`Report ${index}`, (index % 3) * HOUR_MS));
    expect(await importNews(db, events)).toMatchObject({ added: 450 });
    expect(await importNews(db, events)).toEqual({
      added: 0,
      rescheduled: 0,
      impactChanged: 0,
      unchanged: 450,
    });
    expect(await storedNews(db, 0)).toHaveLength(450);
  });

  const withId = (sourceId, ...fields) => ({ ...event(...fields), sourceId });

  test('moves an event whose id has a new time, updates an impact and keeps what the file leaves out', async () => {
    const db = await openTestDatabase();
    await importNews(db, [event('Prices', 0, 'low'), event('Sales', HOUR_MS), event('Jobs', 2 * HOUR_MS)]);
    expect(await importNews(db, [withId('a7', 'Jobs', 2 * HOUR_MS)])).toMatchObject({ unchanged: 1 });
    expect(
      await importNews(db, [
        withId('a7', 'Jobs', 9 * DAY_MS),
        event('Prices', 0, 'medium'),
        event('Prices', 0),
      ]),
    ).toEqual({ added: 0, rescheduled: 1, impactChanged: 1, unchanged: 0 });
    expect(await storedNews(db, 0)).toEqual([
      event('Prices', 0),
      event('Sales', HOUR_MS),
      event('Jobs', 9 * DAY_MS),
    ]);
  });

  test.each([
    ['no ids', [undefined], [undefined]],
    ['other ids', ['a7'], ['b8']],
    ['row numbers for ids', ['1'], ['1']],
    ['one id for a whole series', ['840'], ['840', '840']],
  ])('removes no release that shares a title, given %s', async (_name, thisWeek, nextWeek) => {
    const db = await openTestDatabase();
    await importNews(db, [withId(thisWeek[0], 'Prices', 0)]);
    await importNews(
      db,
      nextWeek.map((id, index) => withId(id, 'Prices', (4 + index) * DAY_MS)),
    );
    expect(await storedNews(db, 0)).toHaveLength(1 + nextWeek.length);
  });
});

describe('the calendar', () => {
  test('gives high-impact events with both edges, and is known only with an event in the next 7 days', async () => {
    const { calendar } = await openCalendar(await openTestDatabase(), 'scripted');
    expect(calendar.isKnownAt(NOW)).toBe(false);
    await calendar.add([
      event('B', HOUR_MS),
      event('A', 0),
      event('Minor', 1, 'low'),
      event('Later', 9 * DAY_MS, 'low'),
    ]);
    expect(calendar.highImpactBetween(NOW, NOW + HOUR_MS)).toEqual([event('A', 0), event('B', HOUR_MS)]);
    expect(calendar.highImpactBetween(NOW + 1, NOW + HOUR_MS - 1)).toEqual([]);
    expect([DAY_MS, 2 * DAY_MS].map((later) => calendar.isKnownAt(NOW + later))).toEqual([false, true]);
  });

  test('of a sandbox is made up, and says so, until a real one arrives', async () => {
    const { calendar } = await openCalendar(await openTestDatabase(), 'sandbox');
    const titles = () => calendar.highImpactBetween(NOW, NOW + WEEK_MS).map(({ title }) => title);
    expect(titles()).toEqual(Array(5).fill(expect.stringContaining('(made up)')));
    await calendar.add([event('Jobs', HOUR_MS)]);
    expect(titles()).toEqual(['Jobs']);
  });

  test('notices the command’s import from another process', { timeout: 90_000 }, async () => {
    const folder = scratchFolder();
    const [file, url] = [join(folder, 'week.csv'), join(folder, 'guardian.sqlite')];
    const db = await openDatabase(url);
    onTestFinished(() => db.close());
    const { calendar, clock } = await openCalendar(db, 'live');
    const changed = vi.fn();
    calendar.events.on('changed', changed);

    await writeFile(
      file,
      '\uFEFFDate,Time,Currency,Event,Impact\n2027-01-12,7:00pm,USD,Jobs,High\n2027-01-12,All Day,EUR,Summit,High',
    );
    const { code, output } = await runCommand(['news', 'import', file, '--zone', 'UTC+8'], {
      TRG_DATA_DIR: folder,
    });
    expect([code, output]).toEqual([0, expect.stringMatching(/Added 1,.*no time: 1 .*line 3: EUR Summit/s)]);

    await clock.advanceBy(2 * SECOND_MS);
    expect(changed).toHaveBeenCalledOnce();
    expect(calendar.highImpactBetween(NOW, NOW + DAY_MS)).toEqual([event('Jobs', HOUR_MS)]);
  });
});
