import { MINUTE } from '@greenstoop/core/durations.js';
import { API_URL } from './baseUrl';
import { api, authorization, newRequestKey } from './client';

export function uploadPhoto(file) {
  const form = new FormData();
  form.append('file', file);
  return api.post('/photos', form, {
    key: newRequestKey(),
    timeout: MINUTE,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

// Built from the id alone, so that the token goes to our server and nowhere else.
export const photoSource = (urlOrId, isThumb) => ({
  uri: `${API_URL}/photos/${urlOrId.split('/').pop()}${isThumb ? '?size=thumb' : ''}`,
  headers: authorization(),
});
