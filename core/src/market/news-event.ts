import { z } from 'zod';
import { instant } from '../values';

export const newsEvent = z.object({
  currency: z.string(),
  title: z.string(),
  impact: z.enum(['low', 'medium', 'high']),
  at: instant,
});
export type NewsEvent = z.output<typeof newsEvent>;
