import { expect, test } from 'vitest';
import { simulate } from './testing/simulation/simulate';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)('seed %i breaks no promise', async (seed) => {
  expect((await simulate(seed)).violations).toEqual([]);
});

test('a seed replays line for line', async () => {
  const [first, second] = [[], []];
  // Client ids are the guard's only randomness.
  for (const lines of [first, second])
    await simulate(7, { print: (line) => lines.push(line.replace(/"clientId":"\w+"/, '')) });
  expect(first.length).toBeGreaterThan(500);
  expect(second).toEqual(first);
});

function missesTheNews({ timetable }) {
  timetable.highImpactBetween = () => [];
}

/** Each stands for a guard with one fault. */
const SABOTAGE = {
  'sent twice': (_world, _server, auditor) => {
    const sent = auditor.sent.bind(auditor);
    auditor.sent = (command) => [1, 2].forEach(() => sent(command));
  },
  'breaks the rule': (_world, { guard }) => {
    const [rules, placeOrder] = [guard.rules, guard.placeOrder.bind(guard)];
    guard.placeOrder = (id, order) => {
      const { armed } = rules;
      rules.armed = false;
      return placeOrder(id, order).finally(() => (rules.armed = armed));
    };
  },
  'the rule on news': missesTheNews,
  'still stands in a blackout': missesTheNews,
  'the rule on session': (_world, { guard }) => {
    guard.rules.sessions = [];
  },
  'The lock was lost': (_world, { guard }) => {
    const editRules = guard.editRules.bind(guard);
    guard.editRules = (edit) => {
      guard.rules.lockedUntil = null;
      return editRules(edit);
    };
  },
  'positions are still open': ({ account }) => {
    const execute = account.execute.bind(account);
    account.execute = (command, parts) =>
      command.type === 'close' ? { status: 'done', orderId: null } : execute(command, parts);
  },
  'did not tighten': (_world, _server, { stops }) => {
    const sent = stops.sent.bind(stops);
    stops.sent = (command, rules) => sent({ ...command, sl: command.sl && '99999' }, rules);
  },
  'still has no stop': ({ account }) => {
    const execute = account.execute.bind(account);
    account.execute = (command, parts) =>
      command.type === 'modifyPosition' && command.sl
        ? { status: 'done', orderId: null }
        : execute(command, parts);
  },
  'under the line': ({ account }, _server, auditor) => {
    const sent = auditor.sent.bind(auditor);
    auditor.sent = (command) => {
      const held = account.positions().find(({ id, sl }) => id === command.positionId && sl === null);
      if (held && command.sl) command.sl = (command.sl * (held.side === 'buy' ? 0.99 : 1.01)).toFixed(2);
      sent(command);
    };
  },
  'closed without cause': ({ account }, server) => {
    account.on('ticked', () => void (account.record.holdings.length > 1 && server.guard?.closeAll()));
  },
};

test.each(Object.entries(SABOTAGE))(
  'the auditor notices "%s"',
  async (finding, sabotage) => {
    const findings = [];
    for (const seed of SEEDS) {
      findings.push(...(await simulate(seed, { sabotage })).violations);
      if (findings.join().includes(finding)) break;
    }
    expect(findings.join()).toContain(finding);
  },
  120_000,
);
