import { z } from 'zod';

const proxiesSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).array();

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .refine(URL.canParse, 'must be an address, with its password percent-encoded'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .transform((url) => url.replace(/\/$/, '')),
  AUTH_SECRET: z.string().min(32, 'must be 32 characters or more'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => proxiesSchema.safeParse(list.split(/ *, */)).success,
      'must list IP addresses or ranges',
    )
    .optional(),
  /** Where to get the app. The page that an invitation's link opens offers these. */
  IOS_APP_URL: z.httpUrl('must be an https:// address').optional(),
  ANDROID_APP_URL: z.httpUrl('must be an https:// address').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // An empty HOST would otherwise mean every interface, and an empty PORT any port.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${environment[name] ? message : 'is missing'}`;
  });
  throw new Error(`Check the settings: ${problems.join('; ')}.`);
}
