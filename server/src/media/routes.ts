import {readFile} from 'node:fs/promises';
import multipart from '@fastify/multipart';
import {idParamsSchema} from '@sailtrack/core/api/common';
import {uploadedPhotoSchema} from '@sailtrack/core/api/media';
import {SECOND_MS} from '@sailtrack/core/time';
import {z} from 'zod';
import {requireVisiblePhoto} from '../access';
import {notFound} from '../errors';
import {perMinute} from '../http/rateLimit';
import type {Routes} from '../http/types';
import {openLease} from '../memory';
import {photoFile} from './files';
import {isValidLink} from './links';
import {addPhoto} from './photos';
import {MAX_PHOTO_BYTES, receivePhoto} from './receivePhoto';

export const mediaRoutes: Routes = async app => {
  const {ctx} = app;
  await app.register(multipart, {
    limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024},
  });

  app.post('/media', {
    config: {...perMinute(120), describedBody: z.object({file: z.file()})},
    schema: {
      summary: 'Upload a photo, as the multipart field `file`',
      consumes: ['multipart/form-data'],
      response: {200: uploadedPhotoSchema},
    },
    handler: async request => {
      const lease = openLease();
      try {
        const upload = await receivePhoto(request, lease);
        const id = await addPhoto(ctx, request.viewer.id, upload);
        return {url: request.viewer.photoUrl(id)};
      } finally {
        lease.release();
      }
    },
  });

  app.get('/media/:id.jpg', {
    config: {public: true},
    schema: {
      summary: 'A photo, by the signed link that another answer gave',
      params: idParamsSchema,
      querystring: z.object({
        expires: z.coerce.number().default(0),
        viewer: z.string().default(''),
        signature: z.string().default(''),
      }),
    },
    handler: async ({params: {id}, query}, reply) => {
      if (!isValidLink(ctx.sign, id, query)) {
        throw notFound();
      }
      await requireVisiblePhoto(ctx.db, query.viewer, id);
      const jpeg = await readFile(photoFile(ctx.config, id)).catch(error => {
        throw error.code === 'ENOENT' ? notFound() : error;
      });
      const lifeS = Math.floor((query.expires - Date.now()) / SECOND_MS);
      reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${lifeS}`);
      return jpeg;
    },
  });
};
