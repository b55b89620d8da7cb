import { isIP, isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { newEmail } from '@vqc/models';
import { cleanEmail } from '@vqc/rules';
import { type InferType, object, string } from 'yup';

function hasProtocol(value: string | undefined, protocols: string[]): boolean {
  return (
    value === undefined || (URL.canParse(value) && protocols.includes(new URL(value).protocol))
  );
}

function isAddressOrRange(entry: string): boolean {
  const [, address = '', bits = '1'] = /^\s*([^/\s]+)(?:\/([1-9]\d*))?\s*$/.exec(entry) ?? [];
  return Number(bits) <= (isIPv4(address) ? 32 : 128) && isIP(address) > 0;
}

function listedEmails(list: string): string[] {
  return list.split(',').map(cleanEmail).filter(Boolean);
}

function listsEmails(list: string): boolean {
  const emails = listedEmails(list);
  return emails.length > 0 && emails.every((email) => newEmail.isValidSync(email));
}

const port = string().test(
  'port',
  ({ path }) => `${path} must be a number from 0 to 65535`,
  (value) => value === undefined || (/^\d+$/.test(value) && Number(value) <= 65_535),
);

const environmentSchema = object({
  HOST: string().default('127.0.0.1'),
  PORT: port.default('3000'),
  PUBLIC_URL: string().test(
    'origin',
    'PUBLIC_URL must be an address with no path, like https://door.example.com',
    (value) =>
      hasProtocol(value, ['http:', 'https:']) && (!value || new URL(value).pathname === '/'),
  ),
  DATA_DIR: string().default('./data'),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  SMTP_URL: string().test('smtp', 'SMTP_URL must start with smtp:// or smtps://', (value) =>
    hasProtocol(value, ['smtp:', 'smtps:']),
  ),
  MAIL_FROM: string().test(
    'sender',
    'MAIL_FROM must hold the address that mail comes from when SMTP_URL is set',
    (value, { parent }) => !parent.SMTP_URL || Boolean(value?.includes('@')),
  ),
  OWNERS: string().test(
    'emails',
    'OWNERS must list emails, like ana@example.com,bo@example.com',
    (value) => value === undefined || listsEmails(value),
  ),
  TRUST_PROXY: string().test(
    'proxies',
    'TRUST_PROXY must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    (value) => value === undefined || value.split(',').every(isAddressOrRange),
  ),
  CORS_ORIGIN: string().matches(
    /^https?:\/\/[^/*]+$/,
    'CORS_ORIGIN must be an address with no path, like http://localhost:8081',
  ),
  RATE_LIMITS: string()
    .lowercase()
    .oneOf(['on', 'off'], 'RATE_LIMITS must be on or off')
    .default('on'),
  METRICS_PORT: port,
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(['silent', 'error', 'warn', 'info'], 'LOG_LEVEL must be silent, error, warn or info')
    .default('warn'),
});

export interface Settings {
  host: string;
  port: number;
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Cleaned emails that may create venues and have Pro. Without them, anyone may sign up. */
  owners?: string[];
  trustProxy?: string;
  corsOrigin?: string;
  rateLimits: boolean;
  metricsPort?: number;
  logLevel: string;
}

/** Throws one clear line for a bad setting. A blank variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const env: InferType<typeof environmentSchema> = environmentSchema.validateSync(
    Object.fromEntries(given),
  );
  return {
    host: env.HOST,
    port: Number(env.PORT),
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    owners: env.OWNERS === undefined ? undefined : listedEmails(env.OWNERS),
    trustProxy: env.TRUST_PROXY,
    corsOrigin: env.CORS_ORIGIN,
    rateLimits: env.RATE_LIMITS === 'on',
    metricsPort: env.METRICS_PORT === undefined ? undefined : Number(env.METRICS_PORT),
    logLevel: env.LOG_LEVEL,
  };
}
