import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .transform((url) => url.replace(/\/$/, '')),
  AUTH_SECRET: z.string().min(32, 'must be 32 characters or more'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z.string().optional(),
  /** Where to get the app. The page that an invitation's link opens offers these. */
  IOS_APP_URL: z.httpUrl('must be an https:// address').optional(),
  ANDROID_APP_URL: z.httpUrl('must be an https:// address').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(environment);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${environment[name] ? message : 'is missing'}`;
  });
  throw new Error(`Check the settings: ${problems.join('; ')}.`);
}
