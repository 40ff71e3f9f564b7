import { doneSchema } from '@tenon/domain';

export const done = { 200: doneSchema };

export const redemptions = [
  { name: 'redeem', purpose: 'invitation', summary: 'Accept an invitation and choose a password' },
  { name: 'reset', purpose: 'reset', summary: 'Choose a new password with an e-mailed code' },
] as const;
