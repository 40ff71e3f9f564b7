import { z } from 'zod';

/** The reply of a route that has nothing to say but that it worked. */
export const done = { 200: z.object({}) };

export const redemptions = [
  { name: 'redeem', purpose: 'invitation', summary: 'Accept an invitation and choose a password' },
  { name: 'reset', purpose: 'reset', summary: 'Choose a new password with an e-mailed code' },
] as const;
