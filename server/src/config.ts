import {join, resolve} from 'node:path';
import {z} from 'zod';
import {PACKAGE_ROOT} from './paths';

const text = z.string().optional();
const list = z
  .string()
  .transform(value => value.split(',').map(item => item.trim()))
  .default([]);

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
    SAILTRACK_ORIGIN: z
      .url({protocol: /^https?$/})
      .transform(url => new URL(url).origin)
      .optional(),
    SAILTRACK_TRUST_PROXY: list.pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "must list the proxies' addresses or CIDR ranges",
        ),
      ),
    ),
    SAILTRACK_RATE_LIMIT: z.stringbool().default(true),
    SAILTRACK_LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('warn'),
    SAILTRACK_TOKEN_TTL_S: z.coerce.number().positive().default(3600),
    SAILTRACK_SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    SAILTRACK_MAIL_FROM: text,
    SAILTRACK_APPLE_CLIENT_IDS: list,
    SAILTRACK_APPLE_TEAM_ID: text,
    SAILTRACK_APPLE_KEY_ID: text,
    SAILTRACK_APPLE_PRIVATE_KEY: text,
    SAILTRACK_GOOGLE_CLIENT_IDS: list,
    SAILTRACK_FACEBOOK_APP_ID: text,
    SAILTRACK_FACEBOOK_APP_SECRET: text,
  })
  .superRefine((env, problems) => {
    for (const [setting, needs] of NEEDS) {
      for (const name of needs.filter(need => !env[need])) {
        if (env[setting]?.length) {
          problems.addIssue({
            code: 'custom',
            path: [name],
            message: `must be set together with ${setting}`,
          });
        }
      }
    }
  });

const NEEDS = [
  ['SAILTRACK_SMTP_URL', ['SAILTRACK_MAIL_FROM', 'SAILTRACK_ORIGIN']],
  [
    'SAILTRACK_APPLE_CLIENT_IDS',
    [
      'SAILTRACK_APPLE_TEAM_ID',
      'SAILTRACK_APPLE_KEY_ID',
      'SAILTRACK_APPLE_PRIVATE_KEY',
    ],
  ],
  ['SAILTRACK_FACEBOOK_APP_ID', ['SAILTRACK_FACEBOOK_APP_SECRET']],
] as const;

const parseEnvironment = (environment: NodeJS.ProcessEnv) => {
  const {data, error} = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, set]) => set)),
  );
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(`${String(path[0])}: ${message}`);
  }
  return data;
};

/** The server's settings; docs/server.md explains each. */
export const readConfig = (dataDir: string, environment = process.env) => {
  const env = parseEnvironment(environment);
  return {
    dataDir: resolve(dataDir),
    webDir: join(PACKAGE_ROOT, 'dist/web'),
    databaseUrl: env.DATABASE_URL,
    origin: env.SAILTRACK_ORIGIN,
    trustProxy: env.SAILTRACK_TRUST_PROXY.join() || false,
    rateLimit: env.SAILTRACK_RATE_LIMIT,
    logLevel: env.SAILTRACK_LOG_LEVEL,
    tokenTtlS: env.SAILTRACK_TOKEN_TTL_S,
    rebuildDelayMs: 3000,
    live: {
      /** Positions are gathered for this long, so traffic does not grow with the square of the fleet. */
      broadcastEveryMs: 800,
      /** With no news, a race is still read this often, for changed zones and ended sessions. */
      checkEveryMs: 2000,
    },
    mail: {smtpUrl: env.SAILTRACK_SMTP_URL, from: env.SAILTRACK_MAIL_FROM},
    apple: {
      clientIds: env.SAILTRACK_APPLE_CLIENT_IDS,
      teamId: env.SAILTRACK_APPLE_TEAM_ID ?? '',
      keyId: env.SAILTRACK_APPLE_KEY_ID ?? '',
      privateKey: env.SAILTRACK_APPLE_PRIVATE_KEY ?? '',
      keysUrl: 'https://appleid.apple.com/auth/keys',
      apiUrl: 'https://appleid.apple.com/auth',
    },
    google: {
      clientIds: env.SAILTRACK_GOOGLE_CLIENT_IDS,
      keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    },
    facebook: {
      clientIds: [env.SAILTRACK_FACEBOOK_APP_ID ?? []].flat(),
      appSecret: env.SAILTRACK_FACEBOOK_APP_SECRET ?? '',
      keysUrl: 'https://limited.facebook.com/.well-known/oauth/openid/jwks/',
      apiUrl: 'https://graph.facebook.com',
    },
  };
};

export type Config = ReturnType<typeof readConfig>;
