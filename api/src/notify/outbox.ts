import { EventEmitter } from 'node:events';
import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import type { Notification } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import type { Database, Queries } from '../db/database';
import type { Clock } from '../time/clock';
import { notificationOf, storeAlert, type UserAlert } from './alerts';
import { type Contact, Contacts } from './contacts';
import { type Carrier, type Channel, Courier, FIRST_RETRY_MS, type OutboxRow } from './courier';
import { type Mail, type Mailer, SMTP_CONNECTIONS, Undeliverable } from './mailer';
import type { PushGateway } from './push-gateway';

interface OutgoingMail extends Mail {
  /** Deleting this user drops the mail. */
  userId: string | null;
  /** So does ending this partnership. */
  partnerId?: string;
  /** How long it is worth trying to deliver. */
  lifetimeMs?: number;
}

interface OutboxServices {
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  push: PushGateway | undefined;
  /** Part of the write that gives up on a mail to a partner. */
  onPartnerMailDropped?(queries: Queries, partnerId: string): Promise<void>;
}

// What expires soonest leaves first, so codes and alerts pass a queue of weekly mail.
const PUSH_LIFETIME_MS = 6 * HOUR_MS;
const ALERT_MAIL_LIFETIME_MS = DAY_MS;
const MAIL_LIFETIME_MS = 3 * DAY_MS;
const PUSH_LANES = 25;
/** Stored notifications are numbered from 1. */
const UNSTORED_SERIAL = 0;

type OutsideChannel = Exclude<Channel, 'socket'>;

const mailOf = ({ title, body }: Notification, { email }: Contact): Mail => ({
  to: email,
  subject: title,
  text: body,
});

/** Messages are stored in the same write as their cause and delivered afterwards, so a crash or an outage loses none. */
export class Outbox {
  readonly events = new EventEmitter<{ notified: [userId: string, notification: Notification] }>();
  readonly contacts: Contacts;
  readonly #services: OutboxServices;
  readonly #couriers: Courier[];
  /** How each alert that could not be stored has fared. A failure turns back to untried after a pause. */
  readonly #unstored = new WeakMap<UserAlert, Map<OutsideChannel, 'trying' | 'sent'>>();
  #lastId = 0;

  constructor(services: OutboxServices) {
    this.#services = services;
    this.contacts = new Contacts(services.db);
    const carriers: Carrier[] = [
      { channel: 'socket', lanes: PUSH_LANES, deliver: (row) => this.#announce(row) },
      {
        channel: 'push',
        lanes: PUSH_LANES,
        deliver: (row) => this.#push(row.user_id!, JSON.parse(row.payload) as Notification),
      },
      {
        channel: 'mail',
        lanes: SMTP_CONNECTIONS,
        deliver: (row) => services.mailer.send(JSON.parse(row.payload) as Mail),
        async onDropped(queries, { partner_id: partnerId }) {
          if (partnerId !== null) await services.onPartnerMailDropped?.(queries, partnerId);
        },
      },
    ];
    this.#couriers = carriers.map((carrier) => new Courier(carrier, services));
  }

  async addAlert(queries: Queries, alert: UserAlert): Promise<void> {
    const { userId } = alert;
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

    const notification = await storeAlert(queries, alert, (user.lastSerial ?? 0) + 1);
    const unsent = this.#channelsFor(alert, user).filter(
      (channel) => this.#unstored.get(alert)?.get(channel) !== 'sent',
    );
    const rows = (['socket', ...unsent] as const).map((channel) =>
      channel === 'mail'
        ? this.#row(channel, userId, user.email, mailOf(notification, user), ALERT_MAIL_LIFETIME_MS)
        : this.#row(channel, userId, userId, notification, PUSH_LIFETIME_MS),
    );
    await queries.insertInto('outbox').values(rows).execute();
  }

  /**
   * Pushes and mails an alert that the database will not take. Calling it again retries what failed, and `addAlert`
   * with the same object later leaves out what was sent.
   */
  sendUnstored(alert: UserAlert): void {
    const { clock, log, mailer } = this.#services;
    const user = this.contacts.of(alert.userId);
    if (!user) return;
    const tries = this.#unstored.get(alert) ?? new Map<OutsideChannel, 'trying' | 'sent'>();
    this.#unstored.set(alert, tries);
    const notification = notificationOf(alert, UNSTORED_SERIAL);
    for (const channel of this.#channelsFor(alert, user).filter((one) => !tries.has(one))) {
      tries.set(channel, 'trying');
      const sending =
        channel === 'mail' ? mailer.send(mailOf(notification, user)) : this.#push(alert.userId, notification);
      sending.then(
        () => tries.set(channel, 'sent'),
        (error: Error) => {
          log.warn({ channel, userId: alert.userId, cause: error.message }, 'delivery failed');
          if (!(error instanceof Undeliverable)) clock.after(FIRST_RETRY_MS, () => tries.delete(channel));
        },
      );
    }
  }

  async addMail(
    queries: Queries,
    { userId, partnerId, lifetimeMs = MAIL_LIFETIME_MS, ...mail }: OutgoingMail,
  ): Promise<void> {
    await queries
      .insertInto('outbox')
      .values({ ...this.#row('mail', userId, mail.to, mail, lifetimeMs), partner_id: partnerId ?? null })
      .execute();
  }

  async start(): Promise<void> {
    await this.contacts.load();
    this.wake();
  }

  /** Call it once a write that added something has committed. */
  wake(): void {
    for (const courier of this.#couriers) courier.wake();
  }

  /** Resolves once all that is due has been tried. */
  async idle(): Promise<void> {
    await Promise.all(this.#couriers.map((courier) => courier.idle()));
  }

  depth(): Promise<{ channel: Channel; count: number }[]> {
    return Promise.all(this.#couriers.map((courier) => courier.depth()));
  }

  async close(): Promise<void> {
    await Promise.all(this.#couriers.map((courier) => courier.close()));
  }

  #channelsFor({ isUrgent }: UserAlert, user: Contact): OutsideChannel[] {
    const channels: OutsideChannel[] = [];
    if (user.notify_by_push && this.#services.push) channels.push('push');
    if (user.notify_by_email && isUrgent) channels.push('mail');
    return channels;
  }

  #row(
    channel: Channel,
    userId: string | null,
    recipient: string,
    payload: Notification | Mail,
    lifetimeMs: number,
  ): OutboxRow {
    const now = this.#services.clock.now();
    // Rises across restarts without a read.
    this.#lastId = Math.max(this.#lastId + 1, now * 1000);
    return {
      id: this.#lastId,
      user_id: userId,
      channel,
      recipient,
      partner_id: null,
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

  async #push(userId: string, notification: Notification): Promise<void> {
    const devices = this.contacts.devicesOf(userId);
    if (devices.length > 0) await this.#services.push?.send(devices, notification);
  }
}
