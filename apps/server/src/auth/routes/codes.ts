import {
  addressSchema,
  checkedCodeSchema,
  codeClaimSchema,
  credentialsSchema,
  passwordVerdictSchema,
} from '@tenon/domain';
import type { Api } from '../../http/api';
import { anyone } from '../access';
import { isCommonPassword } from '../commonPasswords';
import type { Entrance } from '../entrance';
import { requestNewCode } from '../newCode';
import { checkCode } from '../redeem';
import { done } from './shared';

/** The steps that lead up to redeeming a code, for the app and the console alike. */
export function codeRoutes(api: Api, entrance: Entrance): void {
  api.post(
    '/auth/new-code',
    {
      config: anyone,
      schema: {
        summary: 'E-mail a new code, for a forgotten password or an expired invitation',
        body: addressSchema,
        response: done,
      },
    },
    async ({ body: { email }, ip }) => {
      await entrance.throttle.countMail({ email, ip });
      await requestNewCode(entrance, email);
      return {};
    },
  );

  api.post(
    '/auth/check-code',
    {
      config: anyone,
      schema: {
        summary: 'Check a code without using it up',
        body: codeClaimSchema,
        response: { 200: checkedCodeSchema },
      },
    },
    ({ body, ip }) => checkCode(entrance, body, ip),
  );

  api.post(
    '/auth/check-password',
    {
      config: anyone,
      schema: {
        summary: 'Say whether a new password is too common. It looks up no account.',
        body: credentialsSchema,
        response: { 200: passwordVerdictSchema },
      },
    },
    ({ body }) => ({ common: isCommonPassword(body.password, body.email) }),
  );
}
