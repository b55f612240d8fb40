import {type CountryCode, isSupportedCountry} from 'libphonenumber-js';
import {X509Certificate, createPrivateKey} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {hostname} from 'node:os';
import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {LevelWithSilent} from 'pino';
import * as z from 'zod';

import manifest from '../../package.json' with {type: 'json'};
import {OperatorError} from './operatorError';

export const VERSION = manifest.version;

export const DEMO_CONTACT = 'foreman@example.com';

export type Mode = 'local' | 'serve';

/** An operator's HTTP endpoint, and the secret that signs what is posted to it. */
export interface Hook {
  url: string;
  secret: string;
}

export interface Settings {
  mode: Mode;
  version: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  dataDir: string;
  webDir: string;
  databaseUrl: string | null;
  valkeyUrl: string | null;
  /** PEM text, not paths. */
  tls: {cert: string; key: string} | null;
  /** The addresses and ranges whose `X-Forwarded-*` headers are believed. */
  trustProxy: string[];
  /** Set when the simulated crew runs, which is only ever in local mode. */
  demoContact: string | null;
  logLevel: LevelWithSilent;
  metricsPort: number | null;
  /** How many 20 ms packets go in a message to listeners. Null fits the load and the link. */
  packetsPerMessage: number | null;
  smtpUrl: string | null;
  mailFrom: string;
  smsHook: Hook | null;
  wakeHook: Hook | null;
  /** The country of a phone number typed without its calling code. */
  phoneRegion: CountryCode;
  /** Where codes may be texted, besides to numbers that have an account. */
  smsCountries: CountryCode[];
  smsPerDay: number;
  appStore: {bundleId: string; appAppleId: number; rootCertificates: Buffer[]} | null;
  googlePlay: {packageName: string; keyFile: string} | null;
  /** The contacts, as the operator typed them, whose free sandbox purchases are credited. */
  sandboxBuyers: string[];
}

export interface Flags {
  port?: string;
  data?: string;
  host?: string;
  lan?: boolean;
  crew?: boolean;
}

const NOT_A_PORT = 'must be a whole number from 0 to 65535';
const port = z
  .string()
  .regex(/^\d+$/, NOT_A_PORT)
  .transform(Number)
  .pipe(z.number().max(0xffff, NOT_A_PORT));
const list = z.string().transform(text => text.split(/\s*,\s*/).filter(Boolean));
const file = z.string().refine(existsSync, {error: ({input}) => `names no file: ${input}`});
const secret = z.string().min(16, 'must be 16 characters or more');
const country = z
  .string()
  .toUpperCase()
  .refine(isSupportedCountry, 'must be a two-letter country code, such as US');
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges, such as 127.0.0.1',
});
const url = (...schemes: string[]): z.ZodURL =>
  z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be a URL that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
  });

const environment = z.object({
  PORT: port.default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  // The sources and the bundle both sit two folders below the package's root.
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../app/dist', import.meta.url))),
  DATABASE_URL: url('postgres', 'postgresql').optional(),
  VALKEY_URL: url('redis', 'rediss').optional(),
  TLS_CERT_FILE: file.optional(),
  TLS_KEY_FILE: file.optional(),
  TRUST_PROXY: list.pipe(z.array(proxy)).optional(),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).optional(),
  METRICS_PORT: port.optional(),
  PACKETS_PER_MESSAGE: z
    .string()
    .regex(/^[1-8]$/, 'must be from 1 to 8')
    .optional(),
  SMTP_URL: url('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SMS_HOOK_URL: url('https', 'http').optional(),
  SMS_HOOK_SECRET: secret.optional(),
  WAKE_HOOK_URL: url('https', 'http').optional(),
  WAKE_HOOK_SECRET: secret.optional(),
  PHONE_REGION: country.default('US'),
  SMS_COUNTRIES: list.pipe(z.array(country)).default([]),
  SMS_PER_DAY: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above 0')
    .default('10000'),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID").optional(),
  APP_STORE_ROOT_CERTS: list.pipe(z.array(file)).optional(),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_KEY_FILE: file.optional(),
  SANDBOX_BUYERS: list.default([]),
});
type Variable = keyof typeof environment.shape;
type Given = Partial<Record<Variable, string>>;

export const VARIABLES = environment.keyof().options;

const SET_TOGETHER: Variable[][] = [
  ['DATABASE_URL', 'VALKEY_URL'],
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['SMS_HOOK_URL', 'SMS_HOOK_SECRET'],
  ['WAKE_HOOK_URL', 'WAKE_HOOK_SECRET'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTS'],
  ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'],
];

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

function missingPartners(given: Given): string[] {
  return SET_TOGETHER.flatMap(names => {
    const present = names.find(name => given[name]);
    return names
      .filter(name => present && !given[name])
      .map(name => `${name} is missing: ${present} needs it`);
  });
}

function missingToServe(given: Given): string[] {
  const missing: string[] = [];
  if (!given.SMTP_URL && !given.SMS_HOOK_URL) {
    missing.push('SMTP_URL or SMS_HOOK_URL is missing: sign-in codes need a way out');
  }
  if (given.HOST && !isLoopback(given.HOST) && !given.TLS_CERT_FILE && !given.TRUST_PROXY) {
    missing.push(
      `TLS_CERT_FILE and TLS_KEY_FILE are missing: ${given.HOST} is open to the network. ` +
        'Behind a proxy that serves TLS, set TRUST_PROXY to its address instead',
    );
  }
  return missing;
}

function readTls(certFile: string, keyFile: string): Settings['tls'] {
  const tls = {cert: readFileSync(certFile, 'utf8'), key: readFileSync(keyFile, 'utf8')};
  try {
    if (new X509Certificate(tls.cert).checkPrivateKey(createPrivateKey(tls.key))) return tls;
  } catch {
    throw new OperatorError('TLS_CERT_FILE and TLS_KEY_FILE must be PEM, with no passphrase.');
  }
  throw new OperatorError('TLS_KEY_FILE is not the key of the first certificate in TLS_CERT_FILE.');
}

function readRootCertificate(path: string): Buffer {
  const bytes = readFileSync(path);
  try {
    return new X509Certificate(bytes).raw;
  } catch {
    throw new OperatorError(`APP_STORE_ROOT_CERTS holds ${path}, which is not a certificate.`);
  }
}

/** Flags win over the environment. Throws one error that names everything wrong or missing. */
export function readSettings(
  purpose: Mode | 'administer',
  flags: Flags,
  variables: NodeJS.ProcessEnv = process.env,
): Settings {
  const mode = purpose === 'local' ? 'local' : 'serve';
  // A stray HOST must never open local mode, where anyone can sign in as anyone.
  const localHost = flags.lan ? '0.0.0.0' : '127.0.0.1';
  const merged: NodeJS.ProcessEnv = {
    ...variables,
    PORT: flags.port ?? variables.PORT,
    DATA_DIR: flags.data ?? variables.DATA_DIR,
    HOST: mode === 'local' ? localHost : (flags.host ?? variables.HOST),
  };
  const given: Given = Object.fromEntries(
    VARIABLES.map(name => [name, merged[name]?.trim() || undefined]),
  );

  const {data: env, error} = environment.safeParse(given);
  const problems = [
    ...(error?.issues.map(({path, message}) => `${String(path[0])} ${message}`) ?? []),
    ...(purpose === 'administer' ? [] : missingPartners(given)),
    ...(purpose === 'serve' ? missingToServe(given) : []),
  ];
  if (!env || problems.length > 0) {
    throw new OperatorError(['Check these settings:', ...new Set(problems)].join('\n  - '));
  }

  const hook = (url?: string, secret?: string): Hook | null =>
    url && secret ? {url, secret} : null;
  return {
    mode,
    version: VERSION,
    // Bun listens on one of a name's addresses, and would choose ::1.
    host: env.HOST === 'localhost' ? '127.0.0.1' : env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR ?? `.data/${mode}`),
    webDir: resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    valkeyUrl: env.VALKEY_URL ?? null,
    tls:
      env.TLS_CERT_FILE && env.TLS_KEY_FILE ? readTls(env.TLS_CERT_FILE, env.TLS_KEY_FILE) : null,
    trustProxy: env.TRUST_PROXY ?? [],
    demoContact: mode === 'local' && flags.crew ? DEMO_CONTACT : null,
    logLevel: env.LOG_LEVEL ?? (mode === 'local' ? 'warn' : 'info'),
    metricsPort: env.METRICS_PORT ?? null,
    packetsPerMessage: env.PACKETS_PER_MESSAGE ? Number(env.PACKETS_PER_MESSAGE) : null,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? `Jobsite Push Talk <no-reply@${hostname()}>`,
    smsHook: hook(env.SMS_HOOK_URL, env.SMS_HOOK_SECRET),
    wakeHook: hook(env.WAKE_HOOK_URL, env.WAKE_HOOK_SECRET),
    phoneRegion: env.PHONE_REGION as CountryCode,
    smsCountries: [env.PHONE_REGION, ...env.SMS_COUNTRIES] as CountryCode[],
    smsPerDay: Number(env.SMS_PER_DAY),
    appStore:
      env.APP_STORE_BUNDLE_ID && env.APP_STORE_ROOT_CERTS
        ? {
            bundleId: env.APP_STORE_BUNDLE_ID,
            appAppleId: Number(env.APP_STORE_APP_ID),
            rootCertificates: env.APP_STORE_ROOT_CERTS.map(readRootCertificate),
          }
        : null,
    googlePlay:
      env.GOOGLE_PLAY_PACKAGE && env.GOOGLE_PLAY_KEY_FILE
        ? {packageName: env.GOOGLE_PLAY_PACKAGE, keyFile: env.GOOGLE_PLAY_KEY_FILE}
        : null,
    sandboxBuyers: env.SANDBOX_BUYERS,
  };
}
