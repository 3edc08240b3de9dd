import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { outcomeOf } from './client.js';

// Sends these bytes of a photo and then nothing, until finish(). `outcome` is what the server answers.
export function beginUpload(origin, token, bytes) {
  const sending = request(`${origin}/api/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=sample-boundary',
    },
  });
  sending.on('error', () => {});
  sending.write(
    '--sample-boundary\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
  );
  sending.write(bytes);
  const outcome = once(sending, 'response').then(
    async ([response]) => outcomeOf({ status: response.statusCode, body: await json(response) }),
    () => 'no answer',
  );
  function finish() {
    sending.end('\r\n--sample-boundary--\r\n');
    return outcome;
  }
  return { outcome, finish, hangUp: () => void sending.destroy() };
}
