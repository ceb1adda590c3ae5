import { z } from 'zod';
import type { RateLimits } from './app';

const positiveIntegerSchema = z.coerce.number().int().positive();

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges',
      ),
    ),
  );

const httpEnvironmentSchema = z.object({
  TRUST_PROXY: addressListSchema.optional(),
  RATE_LIMIT_REQUESTS_PER_MINUTE: positiveIntegerSchema.optional(),
  RATE_LIMIT_CODE_COUNT: positiveIntegerSchema.optional(),
  RATE_LIMIT_CODE_WINDOW_SECONDS: positiveIntegerSchema.optional(),
});

const environmentSchema = httpEnvironmentSchema.extend({
  DATABASE_URL: z.string('must be set').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PROVIDER_CONTACT: z
    .string('must be set to the email address or website of the operator')
    .regex(/^[ -~]+$/, 'must be ASCII, because it is sent in a header'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

type Environment = Record<string, string | undefined>;

interface HttpConfig {
  trustedProxies: string[] | undefined;
  rateLimits: Partial<RateLimits>;
}

interface Config {
  databaseUrl: string;
  providerContact: string;
  host: string;
  port: number;
  logLevel: string;
  http: HttpConfig;
}

/** An empty variable counts as unset. The error names each invalid variable, but not its value. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseHttpConfig(environment: Environment): HttpConfig {
  const variables = parseEnvironment(httpEnvironmentSchema, environment);
  return {
    trustedProxies: variables.TRUST_PROXY,
    rateLimits: {
      maxRequestsPerMinute: variables.RATE_LIMIT_REQUESTS_PER_MINUTE,
      maxCodeCount: variables.RATE_LIMIT_CODE_COUNT,
      codeWindowSeconds: variables.RATE_LIMIT_CODE_WINDOW_SECONDS,
    },
  };
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    providerContact: variables.PROVIDER_CONTACT,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    http: parseHttpConfig(environment),
  };
}
