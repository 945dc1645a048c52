import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type Device = Tables['devices'];

export interface Contact {
  email: string;
  notify_by_push: number;
  notify_by_email: number;
}

/** Where each user's alerts go. It is held in memory, so that they can leave while the database is down. */
export class Contacts {
  readonly #db: Database;
  readonly #users = new Map<string, Contact>();
  /** By token. */
  readonly #devices = new Map<string, Device>();

  constructor(db: Database) {
    this.#db = db;
  }

  async load(): Promise<void> {
    const { read } = this.#db;
    const users = await read
      .selectFrom('users')
      .select(['id', 'email', 'notify_by_push', 'notify_by_email'])
      .execute();
    for (const user of users) this.setUser(user);
    for (const device of await read.selectFrom('devices').selectAll().execute())
      this.#devices.set(device.token, device);
  }

  of(userId: string): Contact | undefined {
    return this.#users.get(userId);
  }

  devicesOf(userId: string): Pick<Device, 'platform' | 'token'>[] {
    const own = [...this.#devices.values()].filter((device) => device.user_id === userId);
    return own.map(({ platform, token }) => ({ platform, token }));
  }

  setUser({ id, email, notify_by_push, notify_by_email }: Contact & { id: string }): void {
    this.#users.set(id, { email, notify_by_push, notify_by_email });
  }

  /** A session has one device, and a device one session: a phone that passes to another user loses the first one's alerts. */
  async registerDevice(device: Device): Promise<void> {
    const { token, session_id } = device;
    await this.#db.write(async (queries) => {
      await queries
        .deleteFrom('devices')
        .where((row) => row.or({ token, session_id }))
        .execute();
      await queries.insertInto('devices').values(device).execute();
    });
    this.forgetSession(session_id);
    this.#devices.set(token, device);
  }

  forgetSession(sessionId: string): void {
    for (const { token, session_id } of this.#devices.values())
      if (session_id === sessionId) this.#devices.delete(token);
  }

  forgetUser(userId: string): void {
    this.#users.delete(userId);
  }
}
