import { stopContext } from '../stops';
import { accountParams, emptyAnswer, endpoint } from './endpoint';

export const dismissBreach = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/breach/dismiss',
  summary: 'Stop showing a past breach. Lockouts, locks, events and grades stay as they are',
  access: 'entitled',
  params: accountParams,
  response: emptyAnswer,
});

export const getStopContext = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/stops/context',
  summary: 'What protective stops would be fitted from, so that the app can show them beforehand',
  access: 'entitled',
  params: accountParams,
  response: stopContext,
});
