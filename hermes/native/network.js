// HTTP and WebSockets, from the address compiled into the bundle to the demo server and nowhere else.
import { WebSocket } from 'ws';
import { PHONE_ENV } from '../../scripts/export-phones.js';

const COMPILED_HOST = new URL(PHONE_ENV.EXPO_PUBLIC_API_URL).host;

export function networkModules({ platform, origin, state, emit, fault, busyWith }) {
  const sockets = new Map();
  let lastRequestId = 0;

  function toServer(address) {
    const { host, pathname, search } = new URL(address);
    if (host !== COMPILED_HOST) fault(`The app called ${address}`);
    if (host !== COMPILED_HOST || state.isOffline) throw new Error('Unable to resolve host');
    return origin + pathname + search;
  }

  const bytesAt = (uri) =>
    uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : state.files.get(uri);

  function toForm(parts) {
    const form = new FormData();
    for (const { fieldName, uri, name, type } of parts)
      form.append(fieldName, new Blob([bytesAt(uri)], { type }), name);
    return form;
  }

  async function request(id, { method, url, headers, data }) {
    try {
      const sent = new Headers(headers);
      if (data.formData) sent.delete('content-type');
      const body = data.formData ? toForm(data.formData) : data.string;
      const response = await fetch(toServer(url), { method, headers: sent, body });
      const text = await response.text();
      emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  const sendRequest = {
    android: (method, url, id, headers, data) => busyWith(request(id, { method, url, headers, data })),
    ios(query, tellId) {
      tellId(++lastRequestId);
      return busyWith(request(lastRequestId, query));
    },
  }[platform];

  function connect(url, protocols, { headers }, id) {
    const fail = ({ message }) => emit('websocketFailed', { id, message });
    try {
      // Both systems send the server's own address as the origin.
      const socket = new WebSocket(toServer(url), { headers, origin: `https://${COMPILED_HOST}` });
      socket.on('open', () => emit('websocketOpen', { id, protocol: '' }));
      socket.on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }));
      socket.on('close', (code) => emit('websocketClosed', { id, code, reason: '' }));
      sockets.set(id, socket.on('error', fail));
    } catch (error) {
      fail(error);
    }
  }

  return {
    turbo: {
      Networking: { sendRequest, ignores: ['abortRequest'] },
      WebSocketModule: {
        connect,
        send: (text, id) => sockets.get(id).send(text),
        close: (code, reason, id) => sockets.get(id)?.close(),
      },
      RNCNetInfo: {
        ignores: ['configure'],
        getCurrentState: () => ({
          type: state.isOffline ? 'none' : 'wifi',
          isConnected: !state.isOffline,
          // Android's own test of the network, which knows nothing of our server.
          isInternetReachable: state.isNetworkValidated,
          details: {},
        }),
      },
    },
    close: () => sockets.forEach((socket) => socket.terminate()),
  };
}
