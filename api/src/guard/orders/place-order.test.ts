import { SECOND_MS } from '@risk-guardian/core/values';
import { describe, expect, test, vi } from 'vitest';
import { BUY, laggingGuard } from '../testing/lagging-guard';

const MARKET_BUY = { ...BUY, type: 'market' };

test('an order is not sent when a lockout began while its intent was being stored', async () => {
  const { account, guard, db, open, close, price, wait } = await laggingGuard({
    armed: true,
    cooldownMinutes: 5,
  });
  const loser = open();
  price('1.099');
  await wait(SECOND_MS);
  const write = db.write.bind(db);
  const stored = vi.spyOn(db, 'write').mockImplementationOnce((work) => {
    close(loser);
    return write(work);
  });
  const [verdict] = await Promise.all([guard.placeOrder('a', MARKET_BUY), wait(SECOND_MS)]);
  expect(stored).toHaveBeenCalled();
  expect(verdict).toMatchObject({ result: 'refused', reason: 'lockout', lockout: { cause: 'cooldown' } });
  expect(account.positions()).toEqual([]);
  expect(
    await db.read.selectFrom('guard_events').select('kind').where('kind', '=', 'blocked').execute(),
  ).toEqual([]);
});

describe('when the reply is lost', () => {
  const OURS = { ...MARKET_BUY, sl: '1.09', tp: '1.2' };

  /** The broker does `instead` with our order. Gives the outcome once the guard has settled it. */
  async function outcomeWhen(instead, order = OURS) {
    const { account, guard, wait, setFaults } = await laggingGuard({});
    const execute = account.execute.bind(account);
    account.execute = (command) => instead({ ...command, clientId: null }, execute);
    setFaults({ losesNextReply: true });
    await Promise.all([guard.placeOrder('a', order), wait(10 * SECOND_MS)]);
    return guard.placeOrder('a', order);
  }

  test.each([
    ['a smaller one without stops', { volume: '0.5', sl: null, tp: null }],
    ['one of the same size without stops', { sl: null, tp: null }],
    ['one with the same stop and no target', { tp: null }],
  ])('a terminal’s trade, %s, does not make the order placed', async (_, theirs) => {
    expect(await outcomeWhen((command, execute) => execute({ ...command, ...theirs }))).toMatchObject({
      result: 'error',
      message: expect.stringContaining('a similar trade'),
    });
  });

  test('with no stops to go by, a smaller trade is not taken for part of the order', async () => {
    const verdict = await outcomeWhen(
      (command, execute) => execute({ ...command, volume: '0.5' }),
      MARKET_BUY,
    );
    expect(verdict.result).toBe('error');
  });

  test('a fill with our stop and target is ours, and says so if it is only a part', async () => {
    expect(await outcomeWhen((command, execute) => execute(command))).toMatchObject({
      result: 'placed',
      volume: '1',
    });
    expect(await outcomeWhen((command, execute) => execute(command, ['0.4']))).toMatchObject({
      result: 'placed',
      volume: '0.4',
      message: 'The broker filled only 0.4 of 1 lot of EURUSD.',
    });
  });
});
