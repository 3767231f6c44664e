import { z } from 'zod';

import type { AuthConfig } from '../protocol/auth';
import type { HttpSettings } from './app';
import type { Limits } from './context';
import type { S3Settings } from './storage/s3Storage';

const BYTES_PER_GIGABYTE = 1e9;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const DEFAULT_LIMITS: Limits = {
  quotaBytes: 50 * BYTES_PER_GIGABYTE,
  requestsPerMinute: 12_000,
  signInsPerMinute: 30,
};

export type StorageSettings = { directory: string } | S3Settings;

interface Settings {
  host: string;
  port: number;
  databaseUrl: string;
  databasePoolSize: number;
  auth: AuthConfig;
  storage: StorageSettings;
  limits: Limits;
  http: HttpSettings;
}

const requiredTextSchema = z.string('is required');
const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATABASE_URL: requiredTextSchema.regex(/^postgres(?:ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  OIDC_ISSUER: requiredTextSchema.refine(isSecureUrl, 'must be an https:// URL'),
  OIDC_CLIENT_ID: requiredTextSchema,
  MEDIA_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  QUOTA_GB: z.coerce
    .number()
    .positive()
    .default(DEFAULT_LIMITS.quotaBytes / BYTES_PER_GIGABYTE),
  REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_LIMITS.requestsPerMinute),
  SIGN_INS_PER_MINUTE: countSchema.default(DEFAULT_LIMITS.signInsPerMinute),
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP or CIDR values')),
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw createSettingsError(
      ...result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`),
    );
  }

  const variables = result.data;
  return {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    auth: { issuer: variables.OIDC_ISSUER, clientId: variables.OIDC_CLIENT_ID },
    storage: getStorageSettings(variables),
    limits: {
      quotaBytes: Math.round(variables.QUOTA_GB * BYTES_PER_GIGABYTE),
      requestsPerMinute: variables.REQUESTS_PER_MINUTE,
      signInsPerMinute: variables.SIGN_INS_PER_MINUTE,
    },
    http: {
      corsOrigins: variables.CORS_ORIGINS,
      trustedProxies: variables.TRUSTED_PROXIES,
      log: { level: variables.LOG_LEVEL },
    },
  };
}

function getStorageSettings(variables: z.infer<typeof environmentSchema>): StorageSettings {
  const { MEDIA_DIRECTORY: directory, S3_BUCKET: bucket } = variables;
  if (directory && !bucket) return { directory };
  if (directory || !bucket) {
    throw createSettingsError('Set exactly one of MEDIA_DIRECTORY and S3_BUCKET');
  }

  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = variables;
  if (!accessKeyId || !secretAccessKey) {
    throw createSettingsError('S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY');
  }
  const { S3_REGION: region, S3_ENDPOINT: endpoint } = variables;
  return { bucket, region, endpoint, credentials: { accessKeyId, secretAccessKey } };
}

function createSettingsError(...reasons: string[]): Error {
  return new Error(['Invalid settings:', ...reasons].join('\n'));
}

/** Signing keys that are fetched over plain HTTP could be replaced in transit. */
function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}
