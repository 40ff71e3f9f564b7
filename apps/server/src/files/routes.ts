import { idParamsSchema, idSchema, limits, uploadedFileSchema } from '@tenon/domain';
import { z } from 'zod';
import { bookletMembers, signedIn } from '../auth/access';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { readUpload } from '../http/upload';
import type { Services } from '../services';
import { cleanPhoto } from './photo';
import { findReadableActivity } from './readable';
import { storePhoto } from './store';

const photoFieldsSchema = z.object({ id: idSchema, activityId: idSchema });

export function fileRoutes(api: Api, { db }: Services): void {
  api.post(
    '/files',
    {
      config: bookletMembers,
      schema: {
        summary: 'Upload a photo, as multipart `id`, `activityId` and `file`',
        consumes: ['multipart/form-data'],
        response: { 200: uploadedFileSchema },
      },
    },
    async (request) => {
      const { fields, content } = await readUpload(request, photoFieldsSchema, limits.photoBytes);
      await storePhoto(db, request.caller, { ...fields, content: await cleanPhoto(content) });
      return { fileId: fields.id };
    },
  );

  api.get(
    '/files/:id',
    {
      config: signedIn,
      schema: { summary: 'A photo, for those who may read its activity', params: idParamsSchema },
    },
    async ({ caller, params }, reply) => {
      const file = await db.selectFrom('files').selectAll().where('id', '=', params.id).executeTakeFirst();
      if (!file?.activityId) throw new Refusal('not_found', 'There is no such file.');
      await findReadableActivity(db, caller, file.activityId);
      return reply.type('image/jpeg').send(file.content);
    },
  );
}
