import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

function parseSenderAddress(sender: string): string {
  return addressparser(sender, { flatten: true })[0]?.address ?? '';
}

export const databaseUrlSchema = z
  .url({ protocol: /^mysql$/, error: 'Expected mysql://user:password@host/database', abort: true })
  .refine((url) => new URL(url).pathname.length > 1, 'Expected a database name in the URL path');

export const listenerEnvironmentSchema = z.object({
  HOST: z.string().min(1).optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: databaseUrlSchema });

export const serverEnvironmentSchema = z
  .object({
    ...listenerEnvironmentSchema.shape,
    ...databaseEnvironmentSchema.shape,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: z
      .string()
      .refine(
        (sender) => parseSenderAddress(sender).includes('@'),
        'Expected "address" or "Name <address>"',
      ),
    CONTACT_EMAIL: z.email().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
  })
  .transform((environment) => ({
    ...environment,
    CONTACT_EMAIL: environment.CONTACT_EMAIL ?? parseSenderAddress(environment.MAIL_FROM),
  }));

/** Parses `process.env`, or exits with a message that names every invalid variable. */
export function loadEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
