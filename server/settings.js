import ipaddr from 'ipaddr.js';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const createIntegerSchema = (minimum, maximum, defaultValue) =>
  z.coerce
    .number({ error: `a whole number from ${minimum} to ${maximum}` })
    .int()
    .min(minimum)
    .max(maximum)
    .default(defaultValue);

const isProxyRange = (range) => PROXY_RANGE_NAMES.includes(range) || ipaddr.isValid(range) || ipaddr.isValidCIDR(range);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'a PostgreSQL URL such as postgres://user:password@127.0.0.1:5432/inkwake' }),
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'the base URL of an OpenAI-compatible server, such as http://127.0.0.1:8080/v1' }),
  MODEL_NAME: z.string({ error: 'the name of a model that MODEL_URL serves' }),
  MODEL_KEY: z.string().optional(),
  VISION_MODEL_NAME: z.string().optional(),
  MODEL_CONTEXT_TOKENS: createIntegerSchema(2048, 1_000_000, 4096),
  MODEL_CONCURRENCY: createIntegerSchema(1, 10_000, 8),
  MODEL_QUEUE_SIZE: createIntegerSchema(0, 10_000, 64),
  MODEL_TIMEOUT_MS: createIntegerSchema(100, 600_000, 28_000),
  INSTALL_DAILY_LIMIT: createIntegerSchema(1, 100_000, 2000),
  ADDRESS_HOURLY_LIMIT: createIntegerSchema(1, 1_000_000, 600),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .refine((ranges) => ranges.every(isProxyRange), 'a comma-separated list of IP addresses or CIDR ranges')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 8787),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], { error: 'info, warn, error or silent' }).default('info'),
});

/** Reads the settings from `env`. Throws a one-line error that names each bad variable and never its value. */
export const readSettings = (env) => {
  const variables = omitBy(env, (value) => String(value ?? '').trim() === '');
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      `${name} is ${name in variables ? 'invalid' : 'not set'}: expected ${message}`);
    throw new Error([...new Set(problems)].join('; '));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    databaseUrl: data.DATABASE_URL,
    trustedProxies: data.TRUSTED_PROXIES ?? false,
    limits: { installDailyLimit: data.INSTALL_DAILY_LIMIT, addressHourlyLimit: data.ADDRESS_HOURLY_LIMIT },
    model: {
      url: data.MODEL_URL,
      key: data.MODEL_KEY,
      name: data.MODEL_NAME,
      visionName: data.VISION_MODEL_NAME ?? data.MODEL_NAME,
      contextTokens: data.MODEL_CONTEXT_TOKENS,
      concurrency: data.MODEL_CONCURRENCY,
      queueSize: data.MODEL_QUEUE_SIZE,
      timeoutMs: data.MODEL_TIMEOUT_MS,
    },
  };
};
