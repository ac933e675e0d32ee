import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

function defaultDataDir(): string {
  // PostgreSQL runs as another user under root, and that user cannot enter root's home.
  return process.getuid?.() === 0 ? join('/var/lib', 'shot-analysis') : envPaths('shot-analysis', { suffix: '' }).data;
}

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

/** The driver also takes an empty host, for a Unix socket. */
const isPostgresUrl = (url: string) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@socket/'));

const switchedOn = z.stringbool('must be true or false').default(false);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  DATA_DIR: z.string().default(defaultDataDir),
  DATABASE_URL: z
    .string()
    .refine(isPostgresUrl, 'must look like postgres://user:password@host/database, with the password percent-encoded')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must look like https://s3.example.com' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WORKERS: wholeNumber(0, 64).default(1),
  TEST_PURCHASES: switchedOn,
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses like 127.0.0.1 or 10.0.0.0/8'),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Config = ReturnType<typeof readConfig>;
export type S3Settings = NonNullable<Config['s3']>;

/** Reads the settings from the environment, where an empty value counts as not set. */
export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const problems = new Set(parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`));
    throw new OperatorError([...problems].join('\n'));
  }
  const settings = parsed.data;
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    s3: s3From(settings),
    workers: settings.WORKERS,
    /** Whether the local `Billing`'s receipts count. */
    testPurchases: settings.TEST_PURCHASES,
    contactEmail: settings.CONTACT_EMAIL ?? null,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
  };
}

/** Half a set-up is refused, because videos would quietly land on one machine's disk. */
function s3From(settings: z.infer<typeof settingsSchema>) {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!(bucket || accessKeyId || secretAccessKey || settings.S3_ENDPOINT)) return undefined;
  if (!(bucket && accessKeyId && secretAccessKey)) {
    throw new OperatorError('S3 storage needs S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  const credentials = { accessKeyId, secretAccessKey };
  return { bucket, endpoint: settings.S3_ENDPOINT, region: settings.S3_REGION, credentials };
}
