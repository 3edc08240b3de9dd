// Importing this gives a test file a demo server of its own, its `people`, and phones that call it.
import { afterAll, onTestFinished } from 'vitest';
import { sendOverHttp } from '#server/testing/client.js';
import { serveDemo } from '#server/testing/demo.js';
import { peopleOf, TEST_PIN } from '#server/testing/people.js';
import { newPhoneState } from '../native/index.js';
import { readBundle } from './build.js';
import { launch } from './phone.js';

export const PLATFORMS = ['android', 'ios'];

const server = await serveDemo();
afterAll(server.stop);

export const people = peopleOf(sendOverHttp(server.origin));

// Starts the app on a phone that has been used before.
export async function reopenApp(platform, state, path, edit = (bundle) => bundle) {
  const phone = await launch({
    platform,
    state,
    path,
    origin: server.origin,
    bundle: edit(readBundle(platform)),
  });
  onTestFinished(phone.finish);
  return phone;
}

// Starts the app at `path` as `person`, or signed out without one. `choices` go into the phone's state.
export function openApp(platform, person, path, { edit, ...choices } = {}) {
  const state = newPhoneState({ position: TEST_PIN, ...choices });
  state.stored.set('preferences', '{}');
  if (person) state.secrets.set('session', JSON.stringify({ token: person.token, userId: person.id }));
  return reopenApp(platform, state, path, edit);
}
