import { DAY_MS, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openTestDatabase } from '../db/testing/test-database';
import { insertUser } from '../db/testing/users';
import { ManualClock } from '../time/manual-clock';
import { MemoryMailer, Undeliverable } from './mailer';
import { Outbox } from './outbox';

const alert = {
  userId: 'ana',
  accountId: null,
  kind: 'autoClose',
  title: 'Closed',
  body: 'All of it.',
  at: 5,
  isUrgent: true,
};

async function setUp({ send, user } = {}) {
  const db = await openTestDatabase();
  await insertUser(db, { id: 'ana', ...user });
  await db.write(async (queries) => {
    await queries.insertInto('sessions').values({ id: 's', user_id: 'ana', expires_at: 0 }).execute();
    await queries
      .insertInto('devices')
      .values({ token: 't', platform: 'ios', session_id: 's', user_id: 'ana' })
      .execute();
  });
  const clock = new ManualClock(0);
  const [mailer, pushed, announced] = [new MemoryMailer(), [], []];
  const push = { send: async (devices, { id }) => void pushed.push([devices[0].token, id]) };
  function open(services) {
    const outbox = new Outbox({ db, clock, log: pino({ level: 'silent' }), mailer, push, ...services });
    outbox.events.on('notified', (userId, { id }) => announced.push([userId, id]));
    onTestFinished(() => outbox.close());
    return outbox;
  }
  const outbox = open(send && { mailer: { send } });
  await outbox.contacts.load();
  async function add(work) {
    await db.write(work);
    outbox.wake();
  }
  const advance = (delayMs) =>
    outbox.idle().then(() => clock.advanceBy(delayMs, { settle: () => outbox.idle() }));
  return { db, clock, outbox, open, add, advance, mailer, pushed, announced };
}

describe('an alert', () => {
  it('reaches the socket and the devices, and the mailbox when it is urgent', async () => {
    const { outbox, add, mailer, pushed, announced } = await setUp();
    await add((queries) => outbox.addAlert(queries, alert));
    await add((queries) => outbox.addAlert(queries, { ...alert, isUrgent: false }));
    await outbox.idle();
    expect(announced).toEqual([
      ['ana', '1'],
      ['ana', '2'],
    ]);
    expect(pushed.toSorted()).toEqual([
      ['t', '1'],
      ['t', '2'],
    ]);
    expect(mailer.messagesTo('ana@example.com')).toEqual([
      { to: 'ana@example.com', subject: 'Closed', text: 'All of it.' },
    ]);
    expect((await outbox.depth()).map(({ count }) => count)).toEqual([0, 0, 0]);
  });

  it('stays in the app for a user who turned push and mail off', async () => {
    const { outbox, add, mailer, pushed, announced } = await setUp({
      user: { notify_by_push: 0, notify_by_email: 0 },
    });
    await add((queries) => outbox.addAlert(queries, alert));
    await outbox.idle();
    expect([announced.length, pushed, mailer.messagesTo('ana@example.com')]).toEqual([1, [], []]);
  });

  it('is not sent when its write fails, or its user is gone', async () => {
    const { db, outbox, add, announced } = await setUp();
    const failing = db.write((queries) =>
      outbox.addAlert(queries, alert).then(() => Promise.reject(new Error('no'))),
    );
    await expect(failing).rejects.toThrow('no');
    await add((queries) => outbox.addAlert(queries, { ...alert, userId: 'deleted' }));
    await outbox.idle();
    expect(announced).toEqual([]);
  });

  it('for a lockout carries the trader’s active plans for its cause', async () => {
    const { outbox, add, mailer } = await setUp();
    const plans = [
      ['dailyLoss', 'Go for a walk', 1],
      ['dailyLoss', 'Switched off', 0],
      ['cooldown', 'Make tea', 1],
      ['lockout', 'Shut the laptop', 1],
    ].map(([trigger, action, is_active], position) => ({
      id: action,
      user_id: 'ana',
      position,
      trigger,
      action,
      is_active,
    }));
    await add((queries) => queries.insertInto('plans').values(plans).execute());
    await add((queries) => outbox.addAlert(queries, { ...alert, planTrigger: 'dailyLoss' }));
    await add((queries) => outbox.addAlert(queries, alert));
    await outbox.idle();
    expect(mailer.messagesTo('ana@example.com').map(({ text }) => text)).toEqual([
      'All of it.\n\nYour plan: Go for a walk\n\nYour plan: Shut the laptop',
      'All of it.',
    ]);
  });

  it('that cannot be stored leaves once on each channel, and is listed later without leaving again', async () => {
    let mails = 0;
    const { outbox, add, advance, pushed, announced } = await setUp({
      send: async () => (++mails === 1 ? Promise.reject(new Error('busy')) : undefined),
    });
    for (let second = 0; second < 12; second++) {
      outbox.sendUnstored(alert);
      await advance(SECOND_MS);
    }
    await add((queries) => outbox.addAlert(queries, alert));
    await outbox.idle();
    expect([mails, pushed, announced]).toEqual([2, [['t', '0']], [['ana', '1']]]);
  });

  it('is pushed while the mail server hangs', async () => {
    const hanging = [];
    const { outbox, add, pushed } = await setUp({
      send: () => new Promise((resolve) => hanging.push(resolve)),
    });
    await add((queries) => outbox.addAlert(queries, alert));
    await expect.poll(() => hanging).toHaveLength(1);
    await add((queries) => outbox.addAlert(queries, { ...alert, isUrgent: false }));
    await expect.poll(() => pushed).toHaveLength(2);
    hanging[0]();
  });
});

describe('mail', () => {
  const mail = { userId: null, to: 'x@example.com', subject: 'Hello', text: 'Hello' };

  it('that hangs does not hold up a stop, and leaves at the next start', async () => {
    let tries = 0;
    const { clock, outbox, open, add, mailer } = await setUp({ send: () => new Promise(() => (tries += 1)) });
    await add((queries) => outbox.addMail(queries, mail));
    await expect.poll(() => tries).toBe(1);
    await Promise.all([outbox.close(), clock.advanceBy(2 * SECOND_MS)]);

    const next = open();
    next.wake();
    await next.idle();
    expect(mailer.messagesTo(mail.to)).toHaveLength(1);
  });

  it('is not held up by retries to more hanging recipients than there are connections', async () => {
    const [tried, hanging] = [[], []];
    let isHanging = false;
    const { clock, outbox, add } = await setUp({
      async send({ to }) {
        tried.push(to);
        if (to === mail.to) return;
        if (isHanging) await new Promise((resolve) => hanging.push(resolve));
        throw new Error('timed out');
      },
    });
    await add(async (queries) => {
      for (let count = 0; count < 20; count++)
        await outbox.addMail(queries, { ...mail, to: `${count}@example.com` });
    });
    await outbox.idle();
    isHanging = true;
    await clock.advanceBy(5 * SECOND_MS);
    await expect.poll(() => hanging).toHaveLength(5);
    await add((queries) => outbox.addMail(queries, mail));
    await expect.poll(() => tried).toContain(mail.to);
    isHanging = false;
    for (const release of hanging) release();
  });

  it('backs off, and is given up when it expires', async () => {
    const tries = [];
    const { clock, outbox, add, advance } = await setUp({
      send: async () => Promise.reject(new Error(String(tries.push(clock.now() / SECOND_MS)))),
    });
    await add((queries) => outbox.addMail(queries, { ...mail, lifetimeMs: 40 * MINUTE_MS }));
    await advance(DAY_MS);
    expect(tries).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1235, 1835]);
    expect(await outbox.depth()).toContainEqual({ channel: 'mail', count: 0 });
  });

  it('is not tried again for a recipient that does not exist', async () => {
    let tries = 0;
    const { outbox, add, advance } = await setUp({
      send: async () => Promise.reject(new Undeliverable(String(++tries))),
    });
    await add((queries) => outbox.addMail(queries, mail));
    await advance(DAY_MS);
    expect(tries).toBe(1);
  });

  it('left by a server that stopped is sent by the next, codes first', async () => {
    const { db, outbox, open, mailer } = await setUp();
    await db.write(async (queries) => {
      for (let count = 0; count < 60; count++) await outbox.addMail(queries, mail);
      await outbox.addMail(queries, { ...mail, subject: 'Code', lifetimeMs: MINUTE_MS });
    });
    const next = open();
    next.wake();
    await next.idle();
    expect(mailer.messagesTo(mail.to).map(({ subject }) => subject)).toEqual([
      'Code',
      ...Array(60).fill('Hello'),
    ]);
  });

  it('is sent once while the database cannot be written', async () => {
    const { db, clock, outbox, open, mailer } = await setUp();
    await db.write((queries) => outbox.addMail(queries, mail));
    const stuck = open({ db: { read: db.read, write: () => Promise.reject(new Error('disk full')) } });
    stuck.wake();
    await stuck.idle();
    await clock.advanceBy(MINUTE_MS, { settle: () => stuck.idle() });
    expect(mailer.messagesTo(mail.to)).toHaveLength(1);
  });
});
