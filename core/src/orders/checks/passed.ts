import type { TimingCheck } from './check';

export const checkPassed: TimingCheck = ({ hasPassed, rules }) =>
  hasPassed && rules.phaseTarget !== null
    ? {
        reason: 'passed',
        message:
          'This phase’s targets are met, and another trade could undo that. Your firm decides who has passed. Pick the next phase, or switch the target off, to trade again.',
      }
    : null;
