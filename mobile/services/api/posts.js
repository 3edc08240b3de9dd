import { queryClient } from '../cache';
import { api } from './client';
import { listQuery } from './queries';

export const postList = { path: '/posts', persist: true };

// Changes the loaded feed in place, so that one tap does not reload every page of it.
function editFeed(change) {
  queryClient.setQueryData(
    listQuery(postList).queryKey,
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: change(page.items) })) },
  );
}

const dropPost = (id) => editFeed((posts) => posts.filter((post) => post.id !== id));

export const createPost = (post, options) => api.post('/posts', post, options);

export async function setLike(id, liked) {
  const likes = await api[liked ? 'post' : 'delete'](`/posts/${id}/like`, {}, { isSilent: true });
  editFeed((posts) => posts.map((post) => (post.id === id ? { ...post, ...likes } : post)));
}

export const deletePost = (id) => api.delete(`/posts/${id}`).then(() => dropPost(id));
export const reportPost = (id, reason) =>
  api.post(`/posts/${id}/report`, { reason }).then(() => dropPost(id));
