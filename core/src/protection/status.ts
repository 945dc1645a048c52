import { z } from 'zod';

/** Each word with the reasons for it. The first word that has a reason applies. */
const REASONS = {
  breached: ['breach', 'belowFloor'],
  unprotected: ['linkDown', 'feedLost', 'lapsed', 'closeFailing', 'automationRefused'],
  monitorOnly: ['monitorOnly'],
  noLimits: ['noLimits'],
  autoProtectOff: ['autoProtectOff'],
  partly: ['noStopAtBroker', 'stopOverridden', 'newsUnknown', 'presetChanged'],
} as const;

const FAULTY_WORDS = Object.keys(REASONS) as (keyof typeof REASONS)[];

export const protection = z.enum([...FAULTY_WORDS, 'protected']);
export type Protection = z.output<typeof protection>;

export const protectionReason = z.object({
  code: z.enum(Object.values(REASONS).flat()),
  /** What is so, with its symbols and numbers. */
  message: z.string(),
});
export type ProtectionReason = z.output<typeof protectionReason>;
export type ProtectionCode = ProtectionReason['code'];

export function protectionFor(code: ProtectionCode): Protection {
  return FAULTY_WORDS.find((word) => (REASONS[word] as readonly string[]).includes(code)) ?? 'protected';
}

export function protectionOf(reasons: readonly ProtectionReason[]): Protection {
  return FAULTY_WORDS.find((word) => reasons.some(({ code }) => protectionFor(code) === word)) ?? 'protected';
}

/** Whether a limit would be enforced. */
export function isEnforcing(word: Protection): boolean {
  return word === 'protected' || word === 'partly';
}
