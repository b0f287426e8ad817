import { omitBy, uniq } from 'es-toolkit';
import { z } from 'zod';

const proxyRangeSchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const createIntegerSchema = (minimum, maximum, defaultValue) =>
  z.coerce
    .number({ error: `a whole number from ${minimum} to ${maximum}` })
    .int()
    .min(minimum)
    .max(maximum)
    .default(defaultValue);

const isProxyRange = (range) => proxyRangeSchema.safeParse(range).success;

const modelSchema = z.object({
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'the base URL of an OpenAI-compatible server, such as http://127.0.0.1:8080/v1' }),
  MODEL_NAME: z.string({ error: 'the name of a model that MODEL_URL serves' }),
  MODEL_KEY: z.string().optional(),
  VISION_MODEL_NAME: z.string().optional(),
  MODEL_CONTEXT_TOKENS: createIntegerSchema(2048, 1_000_000, 4096),
  MODEL_CONCURRENCY: createIntegerSchema(1, 10_000, 8),
  MODEL_QUEUE_SIZE: createIntegerSchema(0, 10_000, 64),
  MODEL_TIMEOUT_MS: createIntegerSchema(100, 600_000, 28_000),
});

const serverSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'a PostgreSQL URL such as postgres://user:password@127.0.0.1:5432/inkwake' }),
  ...modelSchema.shape,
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

/** Throws a one-line error that names each bad variable and never its value, which may hold a password. */
const parseVariables = (schema, env) => {
  const variables = omitBy(env, (value) => String(value ?? '').trim() === '');
  const { data, error } = schema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      `${name} is ${name in variables ? 'invalid' : 'not set'}: expected ${message}`);
    throw new Error(uniq(problems).join('; '));
  }
  return data;
};

export const readModelSettings = (env) => {
  const variables = parseVariables(modelSchema, env);
  return {
    url: variables.MODEL_URL,
    key: variables.MODEL_KEY,
    name: variables.MODEL_NAME,
    visionName: variables.VISION_MODEL_NAME ?? variables.MODEL_NAME,
    contextTokens: variables.MODEL_CONTEXT_TOKENS,
    concurrency: variables.MODEL_CONCURRENCY,
    queueSize: variables.MODEL_QUEUE_SIZE,
    timeoutMs: variables.MODEL_TIMEOUT_MS,
  };
};

export const readSettings = (env) => {
  const variables = parseVariables(serverSchema, env);
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    databaseUrl: variables.DATABASE_URL,
    trustedProxies: variables.TRUSTED_PROXIES ?? false,
    limits: { installDailyLimit: variables.INSTALL_DAILY_LIMIT, addressHourlyLimit: variables.ADDRESS_HOURLY_LIMIT },
    model: readModelSettings(env),
  };
};
