import { SECOND } from '@greenstoop/core/durations.js';
import { create } from 'axios';
import { i18n } from '../../localization';
import { API_URL } from './baseUrl';
import { toApiError } from './errors';

export const http = create({
  timeout: 15 * SECOND,
  responseType: 'json',
  // No cookie is used, and looking for one holds each request back in a browser.
  withXSRFToken: false,
  // A page of HTML from a Wi-Fi sign-in must not pass for our server's yes.
  transitional: { silentJSONParsing: false },
});

export const bearer = (signIn) => (signIn ? { Authorization: `Bearer ${signIn.token}` } : {});

// One request, as this sign-in or as nobody. Resolves to the answer, or throws an ApiError.
export async function send(signIn, { key, headers, ...request }) {
  try {
    const response = await http.request({
      ...request,
      baseURL: API_URL,
      headers: { ...headers, ...bearer(signIn), 'Accept-Language': i18n.language, 'Idempotency-Key': key },
    });
    return response.data;
  } catch (failure) {
    throw toApiError(failure, Boolean(signIn));
  }
}
