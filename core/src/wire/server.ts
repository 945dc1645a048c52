import { z } from 'zod';
import { instant } from '../values';
import { endpoint } from './endpoint';

const serverMode = z.enum(['sandbox', 'scripted', 'live']);
export type ServerMode = z.output<typeof serverMode>;

export const getServer = endpoint({
  method: 'GET',
  path: '/server',
  summary: 'The server’s mode, version and clock',
  access: 'public',
  response: z.object({ mode: serverMode, version: z.string(), serverTime: instant }),
});
