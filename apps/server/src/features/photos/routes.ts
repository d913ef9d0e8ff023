import { invalidField, Refusal } from '@free-goods/domain/api';
import { type PhotoSize, photoApi, photoKey, photoLimits } from '@free-goods/domain/photos';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { DAY, SECOND } from '../../infra/clock';
import { writeOnce } from '../../infra/http/idempotency';
import { type Route, route } from '../../infra/http/routes';
import { digest } from '../../infra/ids';
import { readPhoto, storePhoto } from './storage';

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: photoLimits.uploadBytes, files: 1, fields: 5, fieldSize: 1024 };
  // A malformed form raises a plain error, which would pass for a fault of ours.
  const part = await request.file({ limits }).catch(() => undefined);
  const content = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new Refusal('TOO_LARGE');
  if (!content || part?.fieldname !== 'file') throw invalidField('file', 'required');
  return content;
}

const schema = {
  summary: 'Read a photo by its key, as a JPEG',
  params: z.object({ '*': photoKey }),
  querystring: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
};

export const photoRoutes: Route[] = [
  route(photoApi.upload, async (services, { userId, request }) => {
    const upload = await receiveFile(request);
    // Stored outside the transaction, which must be short. A repeat's copy stays unused, and ages out.
    const key = await storePhoto(services, userId, upload);
    return { key: await writeOnce(services, request, digest(upload), async () => key) };
  }),

  (app, services) =>
    app.get<{ Params: { '*': string }; Querystring: { size: PhotoSize } }>(
      '/photos/*',
      { schema },
      async (request, reply) => {
        const jpeg = await readPhoto(services, request.params['*'], request.query.size);
        return reply
          .type('image/jpeg')
          .header('cache-control', `private, max-age=${DAY / SECOND}`)
          .header('x-robots-tag', 'noindex')
          .send(jpeg);
      },
    ),
];
