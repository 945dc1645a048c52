import { EventEmitter } from 'node:events';
import { DAY_MS, HOUR_MS, type Instant } from '@risk-guardian/core/values';
import type { Notification, NotificationKind } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import type { Database, Queries } from '../db/database';
import type { Clock } from '../time/clock';
import { type Channel, Courier, type OutboxRow } from './courier';
import type { Mail, Mailer } from './mailer';
import type { PushGateway } from './push-gateway';

interface UserAlert {
  userId: string;
  accountId: string | null;
  kind: NotificationKind;
  title: string;
  body: string;
  at: Instant;
  /** Whether it goes by e-mail too. */
  isUrgent: boolean;
}

interface OutgoingMail extends Mail {
  /** Deleting this user drops the mail. */
  userId: string | null;
  /** How long it is worth trying to deliver. */
  lifetimeMs?: number;
}

interface OutboxServices {
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushGateway | undefined;
}

// What expires soonest leaves first, so codes and alerts pass a queue of weekly mail.
const PUSH_LIFETIME_MS = 6 * HOUR_MS;
const ALERT_MAIL_LIFETIME_MS = DAY_MS;
const MAIL_LIFETIME_MS = 3 * DAY_MS;

/** Messages are stored in the same write as their cause and delivered afterwards, so a crash or an outage loses none. */
export class Outbox {
  readonly events = new EventEmitter<{ notified: [userId: string, notification: Notification] }>();
  readonly #services: OutboxServices;
  readonly #couriers: Courier[];
  #lastId = 0;

  constructor(services: OutboxServices) {
    this.#services = services;
    this.#couriers = [
      new Courier('socket', (row) => this.#announce(row), services),
      new Courier('push', (row) => this.#push(row), services),
      new Courier('mail', (row) => services.mailer.send(JSON.parse(row.payload) as Mail), services),
    ];
  }

  async addAlert(queries: Queries, { userId, ...alert }: UserAlert): Promise<void> {
    const user = await queries
      .selectFrom('users')
      .select((row) => [
        'email',
        'notify_by_push',
        'notify_by_email',
        row
          .selectFrom('notifications')
          .select(({ fn }) => fn.max<number | null>('serial').as('last'))
          .where('user_id', '=', userId)
          .as('lastSerial'),
      ])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user) return;

    const { accountId, kind, title, body, at, isUrgent } = alert;
    const serial = (user.lastSerial ?? 0) + 1;
    await queries
      .insertInto('notifications')
      .values({
        user_id: userId,
        serial,
        account_id: accountId,
        kind,
        title,
        body,
        at,
        is_urgent: Number(isUrgent),
        is_seen: 0,
      })
      .execute();

    const notification: Notification = {
      id: String(serial),
      accountId,
      kind,
      title,
      body,
      at,
      isUrgent,
      isSeen: false,
    };
    const rows = [this.#row('socket', userId, notification, PUSH_LIFETIME_MS)];
    if (user.notify_by_push && this.#services.push)
      rows.push(this.#row('push', userId, notification, PUSH_LIFETIME_MS));
    if (user.notify_by_email && isUrgent) {
      rows.push(
        this.#row('mail', userId, { to: user.email, subject: title, text: body }, ALERT_MAIL_LIFETIME_MS),
      );
    }
    await queries.insertInto('outbox').values(rows).execute();
  }

  async addMail(
    queries: Queries,
    { userId, lifetimeMs = MAIL_LIFETIME_MS, ...mail }: OutgoingMail,
  ): Promise<void> {
    await queries
      .insertInto('outbox')
      .values(this.#row('mail', userId, mail, lifetimeMs))
      .execute();
  }

  /** Call it once a write that added something has committed, and at start-up. */
  wake(): void {
    for (const courier of this.#couriers) courier.wake();
  }

  /** Resolves once all that is due has been tried. */
  async idle(): Promise<void> {
    await Promise.all(this.#couriers.map((courier) => courier.idle()));
  }

  depth(): Promise<{ channel: Channel; count: number }[]> {
    return Promise.all(
      this.#couriers.map(async (courier) => ({ channel: courier.channel, count: await courier.depth() })),
    );
  }

  async close(): Promise<void> {
    await Promise.all(this.#couriers.map((courier) => courier.close()));
  }

  #row(channel: Channel, userId: string | null, payload: Notification | Mail, lifetimeMs: number): OutboxRow {
    const now = this.#services.clock.now();
    // Rises across restarts without a read.
    this.#lastId = Math.max(this.#lastId + 1, now * 1000);
    return {
      id: this.#lastId,
      user_id: userId,
      channel,
      payload: JSON.stringify(payload),
      attempts: 0,
      due_at: now,
      expires_at: now + lifetimeMs,
    };
  }

  #announce(row: OutboxRow): Promise<void> {
    if (row.user_id) this.events.emit('notified', row.user_id, JSON.parse(row.payload) as Notification);
    return Promise.resolve();
  }

  async #push(row: OutboxRow): Promise<void> {
    const { db, push } = this.#services;
    const devices = await db.read
      .selectFrom('devices')
      .select(['platform', 'token'])
      .where('user_id', '=', row.user_id)
      .execute();
    if (devices.length > 0) await push?.send(devices, JSON.parse(row.payload) as Notification);
  }
}
