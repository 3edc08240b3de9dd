import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { apiClient } from './client.js';

// Far from the demo's neighbourhood, so that sample users never join in.
export const TEST_PIN = { lat: 51.5072, lng: -0.1276 };

export const samplePhoto = () =>
  sharp({ create: { width: 24, height: 16, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

// Noise does not compress, so this one takes room.
export const noisyPhoto = (edge) =>
  sharp(randomBytes(edge * edge * 3), { raw: { width: edge, height: edge, channels: 3 } })
    .jpeg()
    .toBuffer();

export function photoForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), name);
  return form;
}

export const uploadPhoto = async (person) => person.post('/photos', photoForm(await samplePhoto()));

// Signs people up through the API of a demo-mode server. Each is an API client with `id` and `contact`.
export function peopleOf(send) {
  const stranger = apiClient(send);

  async function signIn(contact = `${randomUUID()}@example.com`) {
    const { token, user } = await stranger.post('/auth/verify', { contact, code: '123456' });
    return { ...apiClient(send, token), id: user.id, contact };
  }

  const operator = () => signIn('operator@example.com');

  async function join(role, { contact, name = `Sample ${role}` }) {
    const person = await signIn(contact);
    await person.post('/me/onboarding', { name, role });
    return person;
  }

  // Comes with a saved `address`.
  async function resident({ address, ...who } = {}) {
    const person = await join('resident', who);
    const home = { label: 'Home', line: '1 Test Street', ...TEST_PIN, ...address };
    return { ...person, address: await person.post('/addresses', home) };
  }

  async function worker(role, { contact, name, isApproved = true, ...area }) {
    const person = await join(role, { contact, name });
    await person.post('/me/application', { idPhotoId: (await uploadPhoto(person)).id, ...TEST_PIN, ...area });
    if (isApproved) await (await operator()).post(`/admin/applications/${person.id}/approve`);
    return person;
  }

  return {
    stranger,
    signIn,
    operator,
    resident,
    collector: (options = {}) => worker('collector', options),
    provider: (options) =>
      worker('provider', { categories: ['cleaning', 'repairs'], radiusKm: 10, ...options }),
    advance: (advanceMinutes) => stranger.post('/demo/clock', { advanceMinutes }),
    setGateway: (flags) => stranger.post('/demo/gateway', flags),
  };
}
