import { z } from 'zod';

export const connectionFailure = z.object({
  code: z.enum([
    'badCredentials',
    'unknownServer',
    'oneTimePassword',
    'passwordChangeRequired',
    'accountDisabled',
    'noSymbols',
    'brokerSettings',
    'needsMoreResources',
    'deployFailed',
    'providerUnavailable',
    'alreadyConnected',
    'displaced',
  ]),
  /** Server names like the one given, for `unknownServer`. */
  suggestions: z.array(z.string()).optional(),
  /** How many the provider asks for, with `needsMoreResources`. */
  resourceSlots: z.number().optional(),
});
export type ConnectionFailure = z.output<typeof connectionFailure>;
