import { z } from 'zod';
import { expiry } from '../deadlines/deadlines.js';
import { MEMBERS } from '../http/access.js';
import { encodePhoto } from './encode.js';
import { dailyUploads, erasePhotos, readPhoto, storePhoto } from './photos.js';

const routes = [
  {
    method: 'POST',
    url: '/photos',
    summary: 'Upload a JPEG, PNG or WebP as the multipart field "file"',
    access: [...MEMBERS, 'admin'],
    allowsPending: true,
    takesFile: true,
    answer: z.object({ id: z.string(), url: z.string() }),
    async prepare(ctx, { user, file }) {
      await dailyUploads.requireLeft(ctx, user.id);
      return encodePhoto(file);
    },
    async handle(ctx, { user, prepared }) {
      await dailyUploads.spend(ctx, user.id);
      return storePhoto(ctx, user, prepared);
    },
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: 'A photo that you may see, as a JPEG',
    access: 'account',
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    sendsFile: true,
    handle: async (ctx, { user, params, query }) => ({
      content: await readPhoto(ctx, user, params.id, query.size),
      headers: {
        'content-type': 'image/jpeg',
        'cache-control': 'private, max-age=86400',
        vary: 'authorization',
      },
    }),
  },
];

export default { routes, deadlines: [expiry('photos')], hooks: { eraseAccount: erasePhotos } };
