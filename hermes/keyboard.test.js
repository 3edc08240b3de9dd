import { describe, expect, test } from 'vitest';
import { INSETS } from './native/system.js';
import { openApp, people, PLATFORMS } from './support/city.js';
import { acceptedPickup } from './support/pickups.js';

const KEYBOARD = 300;
// The library's scroll view always keeps one point.
const NO_ROOM = 1;

async function moveKeyboard(phone, height) {
  for (const name of ['onKeyboardMoveStart', 'onKeyboardMove', 'onKeyboardMoveEnd']) {
    await phone.ask('dispatchToWorklets', name, {
      height,
      progress: height / KEYBOARD,
      duration: 0,
      target: -1,
    });
    await phone.rest();
  }
}

// The newest view that moves is the one on top.
async function expectRoomOnlyWhileOpen(phone) {
  const room = () => phone.animated.get(Math.max(...phone.animated.keys())).paddingBottom;
  await moveKeyboard(phone, KEYBOARD);
  expect(room()).toBeGreaterThanOrEqual(KEYBOARD - INSETS.bottom);
  await moveKeyboard(phone, 0);
  expect(room()).toBeLessThanOrEqual(NO_ROOM);
}

describe.each(PLATFORMS)('on %s, room is made for the keyboard and given back by', (platform) => {
  test('a form', async () => {
    const phone = await openApp(platform, await people.resident(), '/addresses/new');
    await phone.see('Street and number');
    await expectRoomOnlyWhileOpen(phone);
  });

  test('a thread', async () => {
    const { resident, pickup } = await acceptedPickup();
    const phone = await openApp(platform, resident, `/messages/pickup/${pickup.id}`);
    await phone.type(/message/i, 'On my way down');
    await expectRoomOnlyWhileOpen(phone);
  });

  test('a sheet', async () => {
    const phone = await openApp(platform, await people.resident(), '/book-pickup');
    await phone.press(/^Plastic/, 'Continue', /^Home/, 'Add address');
    await phone.see('Street and number');
    await expectRoomOnlyWhileOpen(phone);
  });
});
