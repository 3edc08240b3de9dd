// Calls the API as one person. The verbs give the body of a 2xx and throw on anything else;
// the same verbs under `attempt` give { status, body, headers } whatever happens.
export function apiClient(send, token) {
  const attempt = {};
  const client = { token, attempt };

  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    const method = verb.toUpperCase();
    attempt[verb] = (path, body, headers) =>
      send({
        method,
        path: path.startsWith('/api/') ? path : `/api${path}`,
        body: body ?? (['get', 'delete'].includes(verb) ? undefined : {}),
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
    client[verb] = async (path, ...rest) => {
      const { status, body } = await attempt[verb](path, ...rest);
      if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

// "409 already_taken", or just the status of a success.
export const outcomeOf = ({ status, body }) => (status < 300 ? String(status) : `${status} ${body.code}`);

export const noticeTypes = async (person) => (await person.get('/notices')).items.map(({ type }) => type);

const decode = (type, bytes) => (type?.includes('json') ? JSON.parse(bytes) : bytes);

export const sendInProcess =
  (app) =>
  async ({ method, path, body, headers }) => {
    const response = await app.inject({ method, url: path, payload: body, headers });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: decode(response.headers['content-type'], response.rawPayload),
    };
  };

export const sendOverHttp =
  (origin) =>
  async ({ method, path, body, headers }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: decode(response.headers.get('content-type'), Buffer.from(await response.arrayBuffer())),
    };
  };
