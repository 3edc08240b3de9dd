import { challengeRoutes } from './challenge-routes.js';
import { advanceChallenges, eraseEntries } from './challenges.js';
import { postRoutes } from './post-routes.js';
import { findShownPost, publishPostsOf, removePosts } from './posts.js';
import { eraseReactions, reportCases } from './reactions.js';

export default {
  routes: [...challengeRoutes, ...postRoutes],
  caseKinds: reportCases,
  photoPurposes: { post: async (ctx, user, postId) => Boolean(await findShownPost(ctx, postId)) },
  hooks: {
    collected: advanceChallenges,
    statusChanged: publishPostsOf,
    async eraseAccount(ctx, user) {
      await removePosts(ctx, { userId: user.id });
      await eraseReactions(ctx, user);
      await eraseEntries(ctx, user);
    },
  },
};
