import { z } from 'zod';
import { userSchema } from '../records/people';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** The console's refresh token travels in a cookie that its scripts cannot read. */
export const consoleSessionSchema = signedInSchema.omit({ refreshToken: true });
export type ConsoleSession = z.infer<typeof consoleSessionSchema>;
