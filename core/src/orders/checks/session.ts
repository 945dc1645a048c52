import type { TimingCheck } from './check';

export const checkSession: TimingCheck = ({ sessionOpensAt }) =>
  sessionOpensAt === null
    ? null
    : { reason: 'session', message: 'This is outside your trading sessions.', until: sessionOpensAt };
