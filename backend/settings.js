/** Reads and checks the server's settings. docs/production.md describes each one. */
import * as z from 'zod';

/** The settings that each optional service needs before it is switched on. */
const SERVICES = [
  ['PLAID_URL', 'PLAID_CLIENT_ID', 'PLAID_SECRET'],
  ['LLM_URL', 'LLM_MODEL'],
  ['SPEECH_URL', 'SPEECH_MODEL'],
  ['SMTP_URL', 'MAIL_FROM'],
];

const optionalText = z.string().optional();
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional();
const wholeNumber = z.coerce.number('must be a whole number').int().min(0);

const schema = z
  .object({
    DATABASE_URL: z.string('is missing: it is the address of PostgreSQL'),
    TOKEN_KEY: z
      .string('is missing: make one with `openssl rand -base64 32`')
      .transform((text) => Buffer.from(text, 'base64'))
      .refine((key) => key.length === 32, 'must be 32 bytes in base64'),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber.max(65535).default(4000),
    PUBLIC_URL: webAddress,
    TRUSTED_PROXIES: wholeNumber.default(0),
    SERVICE_TIMEOUT_MS: wholeNumber.min(1).default(20_000),
    PLAID_URL: webAddress,
    PLAID_CLIENT_ID: optionalText,
    PLAID_SECRET: optionalText,
    PLAID_REDIRECT_URI: webAddress,
    LLM_URL: webAddress,
    LLM_MODEL: optionalText,
    LLM_KEY: optionalText,
    SPEECH_URL: webAddress,
    SPEECH_MODEL: optionalText,
    SPEECH_KEY: optionalText,
    OCR_MODELS: optionalText,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) address' }).optional(),
    MAIL_FROM: optionalText,
  })
  .superRefine((settings, context) => {
    for (const names of SERVICES) {
      const given = names.find((name) => settings[name]);
      for (const name of names.filter((name) => given && !settings[name])) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `is missing: ${given} needs it`,
        });
      }
    }
  });

export class SettingsError extends Error {}

export function readSettings(environment) {
  const filledIn = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(filledIn));
  if (error) {
    throw new SettingsError(
      error.issues.map(({ path, message }) => `${path} ${message}.`).join('\n'),
    );
  }
  return data;
}
