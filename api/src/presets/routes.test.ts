import { getCatalogue, listPresets, presetChoiceOf, presetFor } from '@risk-guardian/core/wire';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

test('the app makes the same presets from the catalogue as the server lists, before any subscription', async () => {
  const trader = await (await startTestServer()).signUp({ entitled: false });
  const [{ presets }, catalogue] = [await trader.call(listPresets), await trader.call(getCatalogue)];
  expect(presets).toContainEqual(
    expect.objectContaining({ firm: 'FundedNext', programme: 'Stellar Lite', size: '50000' }),
  );
  expect(presets.map(({ id }) => presetFor(presetChoiceOf(catalogue, id)))).toEqual(presets);
  expect(await trader.call(listPresets)).toEqual({ presets });
});

test('switching presets leaves nothing of the last firm, and keeps personal rules', async () => {
  const trader = await (await startTestServer()).signUp();
  const personal = { minRR: '2', maxTradesPerDay: 4 };
  const [switched, fresh] = [
    await trader.connect({ rules: personal }),
    await trader.connect({ rules: personal }),
  ];
  await switched.setRules({ presetId: 'fundingpips:zero:funded:10000' });
  const presetId = 'ftmo:2-step:phase-1:10250';
  expect(await switched.setRules({ presetId })).toEqual(await fresh.setRules({ presetId }));
  expect(await switched.view()).toMatchObject({
    dailyFloor: '9487.5',
    drawdownFloor: '9225',
    resetsAt: '2027-01-12T23:00:00.000Z',
    rules: { ...personal, presetId, newsBlackoutMinutes: null },
  });
  await expect(switched.setRules({ presetId: 'ftmo:9-step:funded:10000' })).rejects.toMatchObject({
    status: 400,
  });
});

test('a preset with no known clock leaves the account’s reset as it is', async () => {
  const trader = await (await startTestServer()).signUp();
  const clock = { resetTimezone: 'Asia/Dubai', resetTime: '01:30' };
  const account = await trader.connect({ rules: clock });
  const { resetsAt } = await account.view();
  await account.setRules({ presetId: 'city-traders-imperium:2-step:funded:10000' });
  expect(await account.view()).toMatchObject({ resetsAt, rules: { ...clock, maxDrawdown: '1000' } });
});
