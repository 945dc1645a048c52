import { expect, test } from 'vitest';
import { openDatabase } from '../../db/open';
import { ManualClock } from '../../time/manual-clock';
import { IDLE_LINK, handDrivenGuards } from '../testing/hand-driven';

test('with the stream down, a new target does not undo a stop that was moved meanwhile', async () => {
  const db = await openDatabase(':memory:');
  const sent = [];
  const link = {
    ...IDLE_LINK,
    read: async () => ({ ...snapshot, positions: [{ ...snapshot.positions[0], sl: '0.999' }] }),
    send: async (command) => (sent.push(command), { status: 'done', orderId: null }),
  };
  const { guards, open } = handDrivenGuards({
    clock: new ManualClock(Date.parse('2027-02-03T09:30Z')),
    db,
    link,
  });
  const { guard, listener, snapshot } = await open('trader', {});
  listener.lost(null);
  await guard.moveStops(snapshot.positions[0].id, { tp: '1.1' });
  expect(sent).toMatchObject([{ sl: '0.999', tp: '1.1' }]);
  await guards.close();
  await db.close();
});
