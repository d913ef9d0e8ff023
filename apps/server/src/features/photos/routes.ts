import { type PhotoSize, photoApi, photoKey } from '@free-goods/domain/photos';
import { z } from 'zod';
import { DAY, SECOND } from '../../infra/clock';
import { type Route, route } from '../../infra/http/routes';
import { readPhoto } from './storage';
import { createUploadQueue } from './upload-queue';
import { acceptUpload } from './uploads';

const schema = {
  summary: 'Read a photo by its key, as a JPEG',
  params: z.object({ '*': photoKey }),
  querystring: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
};

export const photoRoutes: Route[] = [
  (app, services) => {
    const inTurn = createUploadQueue();
    route(photoApi.upload, (_, { userId, request }) =>
      inTurn(userId, async () => ({ key: await acceptUpload(services, request, userId) })),
    )(app, services);
  },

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
