import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { KEY_BYTES } from './sealing/cipher';
import type { SecretKey } from './sealing/keyring';
import { StartupError } from './startup-error';

export interface StorageSettings {
  databaseUrl: string;
  databasePoolSize: number;
  /** How long either end of a connection waits for the other. Default: without limit. */
  databaseTimeoutMs?: number;
  /** Newest first. */
  secretKeys: SecretKey[];
}

/** What `buildService` is configured with. URLs have no trailing slash. */
export interface ServiceSettings extends StorageSettings {
  publicUrl: string;
  /** Where links in e-mails lead. */
  appUrl: string;
  backOfficeUrl: string;
  trustedProxies: string[];
  /** This process's share of the machine's cores. Default: all of them. */
  coreCount?: number;
  /** Origins other than `publicUrl` that may call the service from a browser. */
  allowedOrigins: string[];
  /** Sign-in may also return to these: http(s) URIs for the web client, others for the phone's. */
  extraRedirectUris?: string[];
  /** The built sites to serve at `/app/` and `/back-office/`. */
  appDirectory?: string;
  backOfficeDirectory?: string;
}

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Three for calls and jobs, and one for reloading keys and elections. */
const MIN_CONNECTIONS_PER_PROCESS = 4;

const portSchema = z.coerce.number().int().min(1).max(65_535);
const hostSchema = z.union([z.hostname(), z.ipv6()]);

const listSchema = z
  .string()
  .transform((text) => text.split(',').flatMap((item) => item.trim() || []));

const secretKeySchema = z
  .string()
  .regex(/^[\w.-]+:[\w+/-]+=*$/)
  .transform((text): SecretKey => {
    const [id = '', base64 = ''] = text.split(':');
    return { id, bytes: Buffer.from(base64, 'base64') };
  })
  .refine(({ bytes }) => bytes.length === KEY_BYTES);

const publicUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine(({ protocol, hostname }) => protocol === 'https:' || LOOPBACK_HOST.test(hostname))
  .refine(({ href, origin }) => href === `${origin}/`)
  .transform(({ origin }) => origin);

// Each description completes the sentence "NAME must be …".
const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).describe('a postgres:// URL'),
  DATABASE_CONNECTIONS: z.coerce
    .number()
    .int()
    .min(MIN_CONNECTIONS_PER_PROCESS)
    // Two instances and an operator's command fit PostgreSQL's default of 100.
    .default(40)
    .describe(`an integer from ${MIN_CONNECTIONS_PER_PROCESS}`),
  PROCESS_COUNT: z.coerce.number().int().min(1).optional().describe('an integer from 1'),
  SECRET_KEYS: listSchema
    .pipe(z.array(secretKeySchema).min(1))
    .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length)
    .describe('a comma-separated list of id:base64-of-32-bytes with distinct ids, newest first'),
  PORT: portSchema.describe('a port from 1 to 65535'),
  HOST: hostSchema.describe('a host name or IP address to listen on'),
  METRICS_PORT: portSchema.optional().describe('a port from 1 to 65535'),
  METRICS_HOST: hostSchema.default('127.0.0.1').describe('a host name or IP address to listen on'),
  PUBLIC_URL: publicUrlSchema.describe('an https:// URL without a path (http:// on loopback)'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/)
    .describe('an e-mail address, alone or as Name <address>'),
  MEDIA_URL: z
    .url()
    .regex(/^(file:\/\/\/|s3:\/\/[^/])/)
    .describe('a file:/// or s3:// URL'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe('a comma-separated list of IP addresses or CIDR ranges'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

const storageEnvironmentSchema = environmentSchema.pick({
  DATABASE_URL: true,
  SECRET_KEYS: true,
});

export type Environment = z.output<typeof environmentSchema>;

/** Throws a `StartupError` that names each missing or malformed setting. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** Like `readEnvironment`, for commands that need only the database and its keys. */
export function readStorageSettings(variables: NodeJS.ProcessEnv): StorageSettings {
  return toStorageSettings(parseVariables(storageEnvironmentSchema, variables));
}

/** By default one for each core, as far as `DATABASE_CONNECTIONS` allows. */
export function getProcessCount(
  { PROCESS_COUNT, DATABASE_CONNECTIONS }: Environment,
  machineCoreCount = availableParallelism(),
): number {
  const maxProcessCount = Math.floor(DATABASE_CONNECTIONS / MIN_CONNECTIONS_PER_PROCESS);
  if (PROCESS_COUNT === undefined) return Math.min(machineCoreCount, maxProcessCount);
  if (PROCESS_COUNT <= maxProcessCount) return PROCESS_COUNT;
  throw new StartupError(
    `DATABASE_CONNECTIONS must be at least ${MIN_CONNECTIONS_PER_PROCESS} times PROCESS_COUNT.`,
  );
}

/** The settings of one process, with its share of the connections and cores. */
export function toServiceSettings(
  environment: Environment,
  machineCoreCount = availableParallelism(),
): ServiceSettings {
  const processCount = getProcessCount(environment, machineCoreCount);
  return {
    ...toStorageSettings(environment, Math.floor(environment.DATABASE_CONNECTIONS / processCount)),
    coreCount: Math.ceil(machineCoreCount / processCount),
    publicUrl: environment.PUBLIC_URL,
    appUrl: `${environment.PUBLIC_URL}/app`,
    backOfficeUrl: `${environment.PUBLIC_URL}/back-office`,
    trustedProxies: environment.TRUSTED_PROXIES,
    allowedOrigins: [],
  };
}

function toStorageSettings(
  environment: z.output<typeof storageEnvironmentSchema>,
  connectionCount = MIN_CONNECTIONS_PER_PROCESS,
): StorageSettings {
  return {
    databaseUrl: environment.DATABASE_URL,
    // `openStorage` adds the connection for keys and elections.
    databasePoolSize: connectionCount - 1,
    secretKeys: environment.SECRET_KEYS,
  };
}

function parseVariables<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, variables[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  // A message never quotes the value, which may hold a password or key.
  const invalidNames = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const messages = [...invalidNames].map((name) => {
    const fault = values[name] === undefined ? 'missing' : 'malformed';
    return `${name} is ${fault}: it must be ${schema.shape[name]?.description ?? 'set'}.`;
  });
  throw new StartupError(messages.join('\n'));
}
