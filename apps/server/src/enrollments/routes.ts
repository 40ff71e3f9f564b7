import {
  adminEnrollmentSchema,
  enrollmentEditSchema,
  enrollmentInputSchema,
  enrollmentListQuerySchema,
  enrollmentRowSchema,
  handoverSchema,
  idParamsSchema,
  pageSchema,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import { handOver } from './handOver';
import { listEnrollments } from './list';
import { deleteEnrollment } from './remove';
import { createEnrollments, editEnrollment } from './save';

export function enrollmentRoutes(api: Api, { db, writeSynced, now }: Services): void {
  const params = idParamsSchema;
  const response = { 200: adminEnrollmentSchema };

  api.get(
    '/admin/enrollments',
    {
      config: admins,
      schema: {
        summary: 'List enrollments, with their people',
        querystring: enrollmentListQuerySchema,
        response: { 200: pageSchema(enrollmentRowSchema) },
      },
    },
    ({ caller: { orgId }, query }) => listEnrollments({ db, orgId }, query),
  );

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
        params,
        body: enrollmentEditSchema,
        response,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, async (write) =>
        editEnrollment(write, params.id, body, await todayFor(write, now())),
      ),
  );

  api.delete(
    '/admin/enrollments/:id',
    {
      config: admins,
      schema: { summary: 'Undo an enrollment that holds no work', params, response: { 200: params } },
    },
    async ({ caller, params }) => {
      await writeSynced(caller.orgId, (write) => deleteEnrollment(write, params.id));
      return params;
    },
  );

  api.post(
    '/admin/enrollments/handover',
    {
      config: admins,
      schema: {
        summary: 'Hand one referent’s or tutor’s apprentices to another',
        body: handoverSchema,
        response: { 200: z.object({ count: z.int() }) },
      },
    },
    ({ caller, body }) =>
      writeSynced(caller.orgId, async (write) => ({
        count: await handOver(write, body, await todayFor(write, now())),
      })),
  );
}
