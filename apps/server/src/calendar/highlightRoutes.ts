import {
  adminHighlightSchema,
  highlightEditSchema,
  highlightInputSchema,
  highlightListQuerySchema,
  idParamsSchema,
  pageSchema,
} from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { changeHighlight, createHighlight, removeHighlight } from './edit';
import { listHighlights } from './read';

export function highlightRoutes(api: Api, { db, writeSynced }: Services): void {
  const response = { 200: adminHighlightSchema };

  api.get(
    '/admin/highlights',
    {
      config: admins,
      schema: {
        summary: 'List highlights by date',
        querystring: highlightListQuerySchema,
        response: { 200: pageSchema(adminHighlightSchema) },
      },
    },
    ({ caller, query }) => listHighlights({ db, orgId: caller.orgId }, query),
  );

  api.post(
    '/admin/highlights',
    { config: admins, schema: { summary: 'Add a highlight', body: highlightInputSchema, response } },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createHighlight(write, body)),
  );

  api.patch(
    '/admin/highlights/:id',
    {
      config: admins,
      schema: { summary: 'Change a highlight', params: idParamsSchema, body: highlightEditSchema, response },
    },
    ({ caller, params, body }) =>
      writeSynced(caller.orgId, (write) => changeHighlight(write, params.id, body)),
  );

  api.delete(
    '/admin/highlights/:id',
    { config: admins, schema: { summary: 'Remove a highlight', params: idParamsSchema, response } },
    ({ caller, params }) => writeSynced(caller.orgId, (write) => removeHighlight(write, params.id)),
  );
}
