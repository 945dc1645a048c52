import { randomUUID } from 'node:crypto';

/** Adds a user who cannot sign in, and returns the id. */
export async function insertUser(db, fields = {}) {
  const id = fields.id ?? randomUUID();
  const user = {
    id,
    email: `${id}@example.com`,
    password_hash: '',
    reset_timezone: 'UTC',
    created_at: 0,
    ...fields,
  };
  await db.write((queries) => queries.insertInto('users').values(user).execute());
  return id;
}
