import { describe, expect, it, vi } from 'vitest';
import { GroupCommitDatabase } from './group-commit';
import { openTestDatabase } from './testing/test-database';
import { insertUser } from './testing/users';

const userIds = async (db) =>
  (await db.read.selectFrom('users').select('id').orderBy('id').execute()).map(({ id }) => id);

describe('write', () => {
  it('undoes a failed write whole, and keeps those around it', async () => {
    const db = await openTestDatabase();
    const outcomes = await Promise.allSettled([
      insertUser(db, { id: 'a' }),
      db.write(async (queries) => {
        await queries.deleteFrom('users').execute();
        throw new Error('changed its mind');
      }),
      insertUser(db, { id: 'b' }),
      insertUser(db, { id: 'b' }),
      insertUser(db, { id: 'c' }),
    ]);
    expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, false, true, false, true]);
    expect(outcomes[1].reason.message).toBe('changed its mind');
    expect(await userIds(db)).toEqual(['a', 'b', 'c']);
  });

  it('applies writes in the order they were asked for', async () => {
    const db = await openTestDatabase();
    await insertUser(db, { id: 'a' });
    const increment = (queries) =>
      queries
        .updateTable('users')
        .set((row) => ({ created_at: row('created_at', '+', 1) }))
        .returning('created_at')
        .executeTakeFirst();
    const seen = await Promise.all(Array.from({ length: 300 }, () => db.write(increment)));
    expect(seen.map((row) => row.created_at)).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
  });

  it('lets the event loop turn during a burst', async () => {
    const db = await openTestDatabase();
    let done = 0;
    const burst = Array.from({ length: 1000 }, () => insertUser(db).then(() => done++));
    await burst[0];
    const doneAtNextTurn = await new Promise((resolve) => setImmediate(() => resolve(done)));
    await Promise.all(burst);
    expect(doneAtNextTurn).toBeLessThan(1000);
    expect(await userIds(db)).toHaveLength(1000);
  });

  it('finishes waiting writes when closed, and refuses later ones', async () => {
    const db = await openTestDatabase();
    const waiting = insertUser(db, { id: 'a' });
    await db.close();
    await expect(waiting).resolves.toBe('a');
    await expect(insertUser(db)).rejects.toThrow('closed');
  });

  it('reads instants back as numbers, and enforces foreign keys', async () => {
    const db = await openTestDatabase();
    await insertUser(db, { created_at: 1_800_000_000_123 });
    expect(await db.read.selectFrom('users').select('created_at').execute()).toEqual([
      { created_at: 1_800_000_000_123 },
    ]);
    const orphan = { id: 's', user_id: 'nobody', expires_at: 0 };
    await expect(
      db.write((queries) => queries.insertInto('sessions').values(orphan).execute()),
    ).rejects.toThrow(/foreign key/i);
  });
});

describe('with a disk to flush', () => {
  async function onSlowDisk() {
    const flushes = [];
    const disk = {
      failure: null,
      flush: () => new Promise((resolve, reject) => flushes.push({ resolve, reject })),
    };
    return { db: new GroupCommitDatabase((await openTestDatabase()).read, 1, disk), disk, flushes };
  }

  it('acknowledges a write only by a flush that began after its commit', async () => {
    const { db, flushes } = await onSlowDisk();
    const acknowledged = [];
    const insert = (id) => insertUser(db, { id }).then(() => acknowledged.push(id));
    const first = insert('a');
    await vi.waitFor(() => expect(flushes).toHaveLength(1));
    const later = [insert('b'), insert('c')];
    await vi.waitFor(async () => expect(await userIds(db)).toEqual(['a', 'b', 'c']));
    expect(acknowledged).toEqual([]);
    flushes[0].resolve();
    await first;
    await vi.waitFor(() => expect(flushes).toHaveLength(2));
    expect(acknowledged).toEqual(['a']);
    flushes[1].resolve();
    await later[0];
    expect(acknowledged.slice(0, 2)).toEqual(['a', 'b']);
  });

  it('fails the writes of a flush that fails, and takes no more', async () => {
    const { db, disk, flushes } = await onSlowDisk();
    const written = insertUser(db, { id: 'a' });
    await vi.waitFor(() => expect(flushes).toHaveLength(1));
    flushes[0].reject((disk.failure = new Error('EIO')));
    await expect(written).rejects.toThrow('EIO');
    await expect(insertUser(db, { id: 'b' })).rejects.toThrow('restart the server');
    expect(await userIds(db)).not.toContain('b');
  });
});
