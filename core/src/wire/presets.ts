import { z } from 'zod';
import { catalogue } from '../presets/catalogue';
import { preset } from '../presets/preset';
import { endpoint } from './endpoint';

// The app takes these from here, since the presets folder's index would put the firms' data in its bundle.
export * from '../presets/catalogue';
export * from '../presets/preset';
export * from '../presets/preset-drift';

export const listPresets = endpoint({
  method: 'GET',
  path: '/presets',
  summary: 'Every preset, at the common account sizes',
  access: 'user',
  response: z.object({ presets: z.array(preset) }),
});

export const getCatalogue = endpoint({
  method: 'GET',
  path: '/presets/catalogue',
  summary: 'Firms, programmes and phases, with their sources and the rules that are left to the trader',
  access: 'user',
  response: catalogue,
});
