import { join, resolve } from 'node:path';
import { z } from 'zod';
import { isPostgres } from '../db/postgres';
import { bundledFile } from '../installation';
import { storeProblems, storeVariables } from './store-settings';

const NOT_A_PORT = 'must be a port number, 0 to 65535';
const NOT_A_COUNT = 'must be a whole number above 0';
const NOT_SLOTS = 'must be a whole number, 1 to 10';
const path = z.string().transform((given) => resolve(given));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const secret = z.string().min(16, 'must be at least 16 characters');

function listOf<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

/** Each is described in .env.example. */
const variables = z.object({
  TRG_HOST: z.string().default('127.0.0.1'),
  TRG_PORT: z.coerce
    .number(NOT_A_PORT)
    .int(NOT_A_PORT)
    .min(0, NOT_A_PORT)
    .max(65_535, NOT_A_PORT)
    .default(8080),
  TRG_PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')).optional(),
  TRG_TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
  ),
  TRG_CORS_ORIGINS: listOf(webAddress.transform((url) => new URL(url).origin)),
  TRG_WEB_DIR: path.default(bundledFile('web')),
  TRG_DATA_DIR: path.prefault('data'),
  TRG_DATABASE_URL: z.string().refine(isPostgres, 'must be a postgres:// address').optional(),
  TRG_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .optional(),
  TRG_METRICS_TOKEN: secret.optional(),
  TRG_ACCOUNTS_PER_USER: z.coerce.number(NOT_A_COUNT).int(NOT_A_COUNT).min(1, NOT_A_COUNT).default(10),
  TRG_SANDBOX_REPLAY: z.string().optional(),
  TRG_SCRIPTED: z.stringbool('must be 1 or 0').default(false),

  TRG_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  TRG_MAIL_FROM: z
    .string()
    .includes('@', 'must be a sender, such as Guardian <guard@example.com>')
    .optional(),
  TRG_PUSH_URL: webAddress.optional(),
  TRG_PUSH_TOKEN: z.string().optional(),

  TRG_METAAPI_TOKEN: z.string().optional(),
  TRG_METAAPI_DOMAIN: z
    .string()
    .regex(/^[\w.-]+(:\d+)?$/, 'must be a domain, with no https:// or path')
    .default('agiliumtrade.agiliumtrade.ai'),
  TRG_METAAPI_REGION: z.string().optional(),
  TRG_METAAPI_MAX_RESOURCE_SLOTS: z.coerce
    .number(NOT_SLOTS)
    .int(NOT_SLOTS)
    .min(1, NOT_SLOTS)
    .max(10, NOT_SLOTS)
    .default(1),
  TRG_ENCRYPTION_KEY: z
    .string()
    .min(32, 'must be at least 32 characters: try `openssl rand -base64 32`')
    .optional(),

  ...storeVariables,
});

export type Settings = z.output<typeof variables>;

const NEEDED_LIVE = {
  TRG_METAAPI_TOKEN: 'the broker bridge’s API token',
  TRG_ENCRYPTION_KEY: 'encrypts broker passwords while they are held',
  TRG_SMTP_URL: 'the mail server, for sign-in codes and alerts',
  TRG_MAIL_FROM: 'the sender of that mail',
  TRG_PUBLIC_URL: 'this server’s address, for links in mail',
} satisfies Partial<Record<keyof Settings, string>>;

export type LiveSettings = Settings & Record<keyof typeof NEEDED_LIVE, string>;

type Environment = Record<string, string | undefined>;

/** Throws with every problem at once. An empty variable counts as unset, and no message repeats a value. */
export function readSettings(environment: Environment = process.env, { isLive = false } = {}): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = variables.safeParse(given);
  const problems = result.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  if (isLive) {
    problems.push(...storeProblems(given));
    for (const [name, purpose] of Object.entries(NEEDED_LIVE)) {
      if (!(name in given)) problems.push(`${name} is not set (${purpose})`);
    }
    if (result.data?.TRG_SCRIPTED) problems.push('TRG_SCRIPTED cannot be used with --live');
  }
  if (result.data && problems.length === 0) return result.data;
  throw new Error(
    `The settings need attention:\n${[...new Set(problems)].map((line) => `  ${line}`).join('\n')}`,
  );
}

export function readLiveSettings(environment: Environment = process.env): LiveSettings {
  return readSettings(environment, { isLive: true }) as LiveSettings;
}

export function databaseUrlOf(settings: Settings): string {
  return settings.TRG_DATABASE_URL ?? join(settings.TRG_DATA_DIR, 'guardian.sqlite');
}
