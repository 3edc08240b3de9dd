import { z } from 'zod';
import { limits } from '#core/limits.js';
import { MEMBERS } from '../http/access.js';
import { pageOf } from '../http/answers.js';
import { id, optionalText, paging } from '../http/fields.js';
import { because } from '../input.js';
import { likesAnswer, postAnswer } from './answers.js';
import { createPost, deleteOwnPost, listPosts } from './posts.js';
import { reportPost, setLike } from './reactions.js';

const likeRoute = (method, summary, liked) => ({
  method,
  url: '/posts/:id/like',
  summary,
  access: MEMBERS,
  answer: likesAnswer,
  handle: (ctx, { user, params }) => setLike(ctx, user, params.id, liked),
});

export const postRoutes = [
  {
    method: 'GET',
    url: '/posts',
    summary: 'The community feed, newest first, without the posts that you reported',
    access: MEMBERS,
    query: paging,
    answer: pageOf(postAnswer),
    handle: (ctx, { user, query }) => listPosts(ctx, user, query),
  },
  {
    method: 'POST',
    url: '/posts',
    summary: 'Post text, a photo or your impact card, which the server fills in',
    access: MEMBERS,
    body: z
      .object({
        text: optionalText(limits.post),
        photoId: id.nullish(),
        includeImpact: z.boolean().optional(),
      })
      .refine(
        ({ text, photoId, includeImpact }) => text || photoId || includeImpact,
        because(
          'A post needs text, a photo or an impact card.',
          'يحتاج المنشور إلى نص أو صورة أو بطاقة أثر.',
        ),
      ),
    answer: postAnswer,
    handle: (ctx, { user, body }) => createPost(ctx, user, body),
  },
  {
    method: 'DELETE',
    url: '/posts/:id',
    summary: 'Delete your own post, for everyone',
    access: MEMBERS,
    handle: (ctx, { user, params }) => deleteOwnPost(ctx, user, params.id),
  },
  likeRoute('POST', 'Like a post; liking it again changes nothing', true),
  likeRoute('DELETE', 'Take back your like', false),
  {
    method: 'POST',
    url: '/posts/:id/report',
    summary: 'Report a post to the operator, and stop seeing it',
    access: MEMBERS,
    body: z.object({ reason: optionalText(limits.reason) }),
    handle: (ctx, { user, params, body }) => reportPost(ctx, user, params.id, body),
  },
];
