import {
  adoptSuggestion,
  createIfThenPlan,
  getCoach,
  listIfThenPlans,
  listInsights,
  listReviews,
  RequestError,
} from '@risk-guardian/core/wire';
import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, tap } from '@/testing/render-app';
import { acceptRuleEdits } from '@/testing/rule-fixtures';

const calm = {
  state: 'calm',
  signals: [],
  tradesLastHour: 1,
  hourlyThreshold: 6,
  lossesInARow: 0,
  lastLossAt: null,
  coolOff: null,
  isArmed: true,
};
const reviews = (isInForce) => ({
  nextCursor: null,
  reviews: [
    {
      date: '2026-03-03',
      isOngoing: false,
      trades: 5,
      net: '-50',
      highlights: ['Your last 2 trades lost.'],
      suggestion: {
        title: 'Max 3 trades a day',
        why: 'The rest lost.',
        rule: { maxTradesPerDay: 3 },
        isInForce,
      },
    },
  ],
});

beforeEach(() => {
  acceptRuleEdits(anAccount());
  fakeServer.on(getCoach, () => calm);
  fakeServer.on(listReviews, () => reviews(false));
  fakeServer.on(listIfThenPlans, () => ({ plans: [] }));
});

it('counts a cool-off down, beside the active plan for it', async () => {
  const coolOff = { cause: 'coolOff', since: NOW, until: NOW + 30 * 60_000 };
  fakeServer.on(getCoach, () => ({ ...calm, state: 'coolingOff', coolOff }));
  fakeServer.on(listIfThenPlans, () => ({
    plans: [
      { id: '1', trigger: 'coolOff', action: 'Walk', active: true },
      { id: '2', trigger: 'coolOff', action: 'Swim', active: false },
      { id: '3', trigger: 'news', action: 'Read', active: true },
    ],
  }));
  await renderApp('/coach');
  expect(screen.getByRole('timer')).toHaveTextContent(/^(30:0\d|29:5\d)$/);
  expect(screen.getByText('Walk')).toBeOnTheScreen();
  expect(screen.queryByText(/Swim|Read/)).toBeNull();
});

it('adds a suggestion as a rule, and shows a refusal beside it', async () => {
  await renderApp('/coach');
  fakeServer.on(adoptSuggestion, () => {
    throw new RequestError('rulesLocked', 'That would loosen your rules.');
  });
  await tap('Add as rule');
  expect(screen.getByText('That would loosen your rules.')).toBeOnTheScreen();

  fakeServer.on(adoptSuggestion, () => ({ rules: anAccount().rules }));
  fakeServer.on(listReviews, () => reviews(true));
  await tap('Add as rule');
  expect(fakeServer.received(adoptSuggestion).at(-1).body).toEqual({ rule: { maxTradesPerDay: 3 } });
  expect(screen.getByText('In your rules')).toBeOnTheScreen();
});

it('asks before adding a rule that would stop trading for today', async () => {
  acceptRuleEdits(anAccount(), { startsLockouts: ['maxTrades'] });
  fakeServer.on(adoptSuggestion, () => ({ rules: anAccount().rules }));
  await renderApp('/coach');
  await tap('Add as rule');
  await tap('Keep things as they are');
  expect(fakeServer.received(adoptSuggestion)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Add as rule' })).toBeEnabled();
});

it('checks a new plan, asks before losing it, and lists it once saved', async () => {
  fakeServer.on(createIfThenPlan, ({ body }) => {
    const plan = { id: '1', ...body };
    fakeServer.on(listIfThenPlans, () => ({ plans: [plan] }));
    return { plan };
  });
  const app = await renderApp('/coach');
  await tap('Plans', 'radio');
  await tap('New plan');
  await tap('Save plan');
  expect(screen.getByText('Your plan must say what you will do')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Your plan'), 'Walk');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save plan');
  expect(app.getPathname()).toBe('/coach');
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

it('says how many trades patterns need', async () => {
  fakeServer.on(listInsights, () => ({ insights: [], tradesRead: 5, tradesNeeded: 20 }));
  await renderApp('/coach');
  await tap('Patterns', 'radio');
  expect(screen.getByText('Patterns need at least 20 closed trades. You have 5.')).toBeOnTheScreen();
});
