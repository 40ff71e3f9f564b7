import { passwordChangeSchema, preferencesSchema, userSchema } from '@tenon/domain';
import type { Api } from '../../http/api';
import { readUser } from '../../users/read';
import { updateUser } from '../../users/update';
import { signedIn } from '../access';
import type { Entrance } from '../entrance';
import { changePassword } from '../login';
import { endOtherSessions } from '../sessions';
import { done } from './shared';

export function accountRoutes(api: Api, entrance: Entrance): void {
  const { db, nudges, writeSynced } = entrance;
  const response = { 200: userSchema };

  api.get('/me', { config: signedIn, schema: { summary: 'Your account', response } }, ({ caller }) =>
    readUser(db, caller.userId),
  );

  api.patch(
    '/me',
    {
      config: signedIn,
      schema: { summary: 'Change your language or reminders', body: preferencesSchema, response },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => updateUser(write, caller.userId, body)),
  );

  api.post(
    '/auth/change-password',
    {
      config: signedIn,
      schema: {
        summary: 'Change your password, which signs your other devices out',
        body: passwordChangeSchema,
        response: done,
      },
    },
    async ({ caller, body, ip }) => {
      await changePassword(entrance, caller, body, ip);
      return {};
    },
  );

  api.post(
    '/auth/logout-others',
    { config: signedIn, schema: { summary: 'Sign your other devices out', response: done } },
    async ({ caller }) => {
      await endOtherSessions(db, caller);
      nudges.send([caller.userId]);
      return {};
    },
  );
}
