import { enrollmentEditSchema, enrollmentInputSchema, enrollmentSchema, idParamsSchema } from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import { createEnrollments, editEnrollment } from './save';

export function enrollmentRoutes(api: Api, { writeSynced, now }: Services): void {
  const response = { 200: enrollmentSchema };

  api.post(
    '/admin/enrollments',
    {
      config: admins,
      schema: { summary: 'Enroll and pair an apprentice', body: enrollmentInputSchema, response },
    },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => {
        const [enrollment] = await createEnrollments(write, [body], await todayFor(write, now()));
        return enrollment!;
      }),
  );

  api.patch(
    '/admin/enrollments/:id',
    {
      config: admins,
      schema: {
        summary: 'Change pairings or company, or end early',
        params: idParamsSchema,
        body: enrollmentEditSchema,
        response,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, async (write) =>
        editEnrollment(write, params.id, body, await todayFor(write, now())),
      ),
  );
}
