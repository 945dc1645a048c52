import { readCalendarFile } from '../news/calendar-file';
import type { TimeOptions } from '../news/calendar-times';
import { importNews } from '../news/import-news';
import { importReport } from '../news/import-report';
import { NewsCalendar } from '../news/news-calendar';
import { createLog } from '../ops/log';
import { systemClock as clock } from '../time/clock';
import { withDatabase } from './operator-database';

export async function importNewsCommand(path: string, options: TimeOptions): Promise<void> {
  const file = await readCalendarFile(path, options);
  await withDatabase(async (db) => {
    const outcome = await importNews(db, file.events);
    const calendar = await NewsCalendar.open({ db, clock, log: createLog('error'), mode: 'live' });
    await calendar.close();
    console.log(importReport(file, outcome, calendar.isKnownAt(clock.now())));
  });
}
