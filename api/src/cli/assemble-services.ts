import { Accounts } from '../accounts/accounts';
import { Sessions } from '../auth/sessions';
import { Billing } from '../billing/billing';
import { Guards } from '../guard/guards';
import { NewsCalendar } from '../news/news-calendar';
import { Outbox } from '../notify/outbox';
import { httpPushGateway } from '../notify/push-gateway';
import { markUndeliverable } from '../partner/partners';
import { systemClock } from '../time/clock';
import type { Dependencies } from './dependencies';
import type { Teardown } from './teardown';

/** For scripted mode, whose passwords are all made up. The other modes always have a key. */
const SIMULATION_KEY = 'not a secret: simulated accounts only';

export interface Services {
  outbox: Outbox;
  sessions: Sessions;
  calendar: NewsCalendar;
  guards: Guards;
  billing: Billing;
  accounts: Accounts;
}

/** The parts that hold state. They are not started, so that listeners can be added first. */
export async function assembleServices(dependencies: Dependencies, teardown: Teardown): Promise<Services> {
  const { mode, settings, log, clock, db, bridge, mailer, stores } = dependencies;
  const basics = { db, clock, log };

  const push = settings.TRG_PUSH_URL
    ? httpPushGateway(settings.TRG_PUSH_URL, settings.TRG_PUSH_TOKEN)
    : undefined;
  const outbox = teardown.closes(
    new Outbox({ ...basics, mailer, push, onPartnerMailDropped: markUndeliverable }),
  );
  const sessions = new Sessions(basics);
  sessions.events.on('signedOut', (sessionId) => outbox.contacts.forgetSession(sessionId));
  const calendar = teardown.closes(await NewsCalendar.open({ ...basics, mode }));
  const guards = teardown.closes(new Guards({ ...basics, bridge, calendar, outbox }));
  calendar.events.on('changed', () => guards.calendarChanged());
  const billing = teardown.closes(
    new Billing({ ...basics, realClock: systemClock, outbox, stores, isLocal: mode !== 'live' }),
  );
  const accounts = teardown.closes(
    new Accounts({
      ...basics,
      bridge,
      guards,
      outbox,
      subscribers: billing.entitlements,
      encryptionKey: settings.TRG_ENCRYPTION_KEY ?? SIMULATION_KEY,
      accountsPerUser: settings.TRG_ACCOUNTS_PER_USER,
    }),
  );
  return { outbox, sessions, calendar, guards, billing, accounts };
}

export async function startServices({ sessions, billing, accounts, outbox }: Services): Promise<void> {
  await sessions.start();
  await outbox.start();
  await billing.start();
  await accounts.start();
}
