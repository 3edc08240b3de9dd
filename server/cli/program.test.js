import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testCity } from '../testing/city.js';
import { LISTS, commandWith } from '../testing/command.js';
import { emptyDatabase, liveCity } from '../testing/live-city.js';
import { COMMAND_FILES, runCommand } from './program.js';

test.each(Object.values(COMMAND_FILES).flatMap(Object.entries))('%s adds %j', async (file, names) => {
  const program = new Command();
  (await import(`./commands/${file}.js`)).addCommands(program);
  expect(program.commands.map((command) => command.name())).toEqual(names);
});

test('every list prints, with only the features that it loads', async () => {
  const { config } = (await testCity({ isSeeded: true, now: new Date().toISOString() })).ctx;
  vi.stubEnv('DATA_DIR', config.dataDir).stubEnv('DATABASE_URL', config.databaseUrl);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => vi.unstubAllEnvs().restoreAllMocks());

  for (const list of LISTS) await runCommand(['--demo', list]);
  expect(printed.mock.calls).toEqual(LISTS.map(() => [expect.stringMatching(/\w+ +\w+/)]));
});

test('a settings file from Windows keeps its first setting, and the environment wins over it', async () => {
  const { DATA_DIR: folder } = await emptyDatabase({ postgres: false });
  writeFileSync(join(folder, '.env'), '\ufeffDATA_DIR=elsewhere\r\nPORT=wrong\r\n');
  const { stderr } = await commandWith({ PORT: '4001' }, folder).attempt('log');
  expect(stderr).toMatch(/no city in \S+elsewhere/);
});

test('a new contact is told to the old one, and a gateway that keeps running does not keep the command', async () => {
  const GATEWAY_MODULE = join((await emptyDatabase({ postgres: false })).DATA_DIR, 'gateway.mjs');
  writeFileSync(
    GATEWAY_MODULE,
    `if (process.argv.includes('--note')) setInterval(() => {}, 1000);
    export default { charge() {}, refund() {}, payout() {} };`,
  );
  const city = await liveCity({ env: { GATEWAY_MODULE } });
  await city.addOperator();
  const { contact } = await city.resident();

  const change = ['users', 'contact', contact, '--contact', 'New@example.org', '--note', 'Lost phone'];
  const changed = await commandWith({ ...city.env, GATEWAY_MODULE }).json(...change);
  expect(changed.email).toBe('new@example.org');
  expect(city.mail.messages.at(-1)).toMatchObject({
    to: [contact],
    text: expect.stringContaining('was changed'),
  });
});
