import { describeIssues } from '@tenon/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

export interface Upload<Fields> {
  fields: Fields;
  content: Buffer;
}

/** Reads a multipart request with one `file`, whatever the order of its parts. */
export async function readUpload<Fields>(
  request: FastifyRequest,
  fieldsSchema: z.ZodType<Fields>,
  maxBytes: number,
): Promise<Upload<Fields>> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media_type', 'Send this as multipart/form-data.');
  const values = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: { files: 1, fields: 20, fileSize: maxBytes } })) {
      values.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    throw (error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE'
      ? new Refusal('too_large', `The file may be at most ${maxBytes / 2 ** 20} MB.`)
      : new Refusal('invalid_request', `The upload cannot be read: ${(error as Error).message}`);
  }
  const content = values.get('file');
  if (!Buffer.isBuffer(content)) throw new Refusal('invalid_request', 'file: the request holds no file.');
  const { data: fields, error } = fieldsSchema.safeParse(Object.fromEntries(values));
  if (error) throw new Refusal('invalid_request', describeIssues(error.issues));
  return { fields, content };
}
