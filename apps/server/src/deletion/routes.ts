import {
  adminDeletionRequestSchema,
  deletionRejectionSchema,
  deletionRequestQuerySchema,
  deletionRequestSchema,
  idParamsSchema,
  pageSchema,
} from '@tenon/domain';
import { admins, signedIn } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { decideRequest, fileRequest, listRequests } from './requests';

export function deletionRoutes(api: Api, services: Services): void {
  const { db, writeSynced, now } = services;
  const decision = { params: idParamsSchema, response: { 200: adminDeletionRequestSchema } };

  api.post(
    '/deletion-requests',
    {
      config: signedIn,
      schema: { summary: 'Ask for my data to be deleted', response: { 200: deletionRequestSchema } },
    },
    ({ caller }) => writeSynced(caller.orgId, (write) => fileRequest(write, caller.userId, now())),
  );

  api.post(
    '/admin/users/:id/deletion-request',
    {
      config: admins,
      schema: {
        summary: 'File a deletion request for someone',
        params: idParamsSchema,
        response: { 200: deletionRequestSchema },
      },
    },
    ({ caller, params }) => writeSynced(caller.orgId, (write) => fileRequest(write, params.id, now())),
  );

  api.get(
    '/admin/deletion-requests',
    {
      config: admins,
      schema: {
        summary: 'Deletion requests, pending ones first',
        querystring: deletionRequestQuerySchema,
        response: { 200: pageSchema(adminDeletionRequestSchema) },
      },
    },
    ({ caller, query }) => listRequests({ db, orgId: caller.orgId }, query),
  );

  api.post(
    '/admin/deletion-requests/:id/execute',
    { config: admins, schema: { ...decision, summary: 'Approve a request and erase the person, for good' } },
    ({ caller, params }) =>
      writeSynced(caller.orgId, (write) => decideRequest(services, write, params.id, { state: 'done' })),
  );

  api.post(
    '/admin/deletion-requests/:id/reject',
    {
      config: admins,
      schema: {
        ...decision,
        summary: 'Reject a request, with a reason that the person reads',
        body: deletionRejectionSchema,
      },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) =>
        decideRequest(services, write, params.id, { state: 'rejected', ...body }),
      ),
  );
}
