import type { Step } from '@tenon/sign-in';

/** Each step has an address, and all share one page, which keeps what was typed. */
export const stepPaths: Record<Step, string> = {
  signIn: '/sign-in',
  invitation: '/invitation',
  forgot: '/forgot-password',
  reset: '/reset',
};
