// Importing this gives a test file a real demo server of its own, and points the app at it.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const mockAddress = {};
jest.mock('../../services/api/baseUrl', () => ({
  get API_URL() {
    return `${mockAddress.origin}/api`;
  },
}));

let city;
const waiting = [];

beforeAll(async () => {
  city = fork(path.join(__dirname, 'city.mjs'), { execArgv: [] });
  [{ origin: mockAddress.origin }] = await once(city, 'message');
  city.on('message', ({ id, value, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(value),
  );
});

afterAll(() => {
  city.disconnect();
  return once(city, 'exit');
});

const remote =
  (name, token) =>
  (...args) =>
    new Promise((resolve, reject) =>
      city.send({ id: waiting.push({ resolve, reject }) - 1, name, token, args }),
    );

const clientFor = (token) =>
  Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, remote(verb, token)]));

const person =
  (name) =>
  async (...args) => {
    const found = await remote(name)(...args);
    return { ...found, ...clientFor(found.token) };
  };

export const people = {
  ...Object.fromEntries(
    ['signIn', 'resident', 'collector', 'provider', 'operator'].map((name) => [name, person(name)]),
  ),
  stranger: clientFor(),
  advance: remote('advance'),
  setGateway: remote('setGateway'),
};
