// What only a phone has, through each library's own JavaScript.
import { MINUTE, SECOND } from '#core/durations.js';
import { describe, expect, test } from 'vitest';
import { TEST_PIN } from '#server/testing/people.js';
import { takePhoto } from './native/photos.js';
import { openApp, people, PLATFORMS, reopenApp } from './support/city.js';
import { acceptedPickup } from './support/pickups.js';
import { wordsAt } from './support/words.js';

describe('on Android', () => {
  test('permission dialogs come one at a time, and only once', async () => {
    const { collector } = await acceptedPickup({ isScheduled: true });
    const phone = await openApp('android', collector, '/queue', { permissions: {} });
    for (const isAllowed of [true, false]) {
      (await phone.until('a dialog', () => phone.state.dialogs[0])).answer(isAllowed);
    }
    for (let round = 0; round < 3; round++) await phone.skip(10 * SECOND);
    expect(phone.state.permissionRequests.toSorted()).toEqual(['location', 'notifications']);
  });

  test('with location off, only a tap offers the settings', async () => {
    const { collector, pickup } = await acceptedPickup();
    await collector.post(`/pickups/${pickup.id}/en-route`, TEST_PIN);
    const phone = await openApp('android', collector, `/job/${pickup.id}`, { isLocationOn: false });
    await phone.see('Mark arrived');
    for (let round = 0; round < 3; round++) await phone.skip(10 * SECOND);
    expect(phone.state.dialogs).toEqual([]);

    await phone.follow('/settings/work-area');
    await phone.press('Use my location');
    (await phone.dialog('location settings')).answer(true);
    await phone.see(/^Accurate to about/);
  });

  test('time spent reading the permission dialog is not time spent searching', async () => {
    const phone = await openApp('android', await people.resident(), '/addresses/new', { permissions: {} });
    await phone.press('Use my location');
    const dialog = await phone.dialog('location permission');
    await phone.skip(20 * SECOND);
    dialog.answer(true);
    await phone.see(/^Accurate to about/);
  });

  test('the calendar stays as it is while the screen is redrawn', async () => {
    const phone = await openApp('android', await people.resident(), '/book-pickup');
    await phone.press(/^Plastic/, 'Continue', /^Scheduled/, 'Other day', /^Day:/);
    const calendar = await phone.dialog('calendar');
    await phone.press(/^18:00/);
    await phone.skip(MINUTE);
    expect(phone.state.dialogs).toEqual([calendar]);

    calendar.answer(calendar.maximumDate);
    await phone.see(new RegExp(`^Day: .* ${new Date(calendar.maximumDate).getDate()} `));
  });

  test('the app is online on a network that the system has not validated', async () => {
    const { collector, pickup } = await acceptedPickup();
    const phone = await openApp('android', collector, `/job/${pickup.id}`, { isNetworkValidated: false });
    await phone.press('Set off');
    await phone.see('Mark arrived');
    expect((await collector.get(`/pickups/${pickup.id}`)).status).toBe('en_route');
  });

  describe('a photo is kept when the system ends', () => {
    async function behindTheCamera() {
      const phone = await openApp('android', await people.resident(), '/feed/new');
      await phone.press('Add photo', 'Take a photo');
      await phone.dialog('camera');
      return phone;
    }

    test('the whole app', async () => {
      const before = await behindTheCamera();
      before.kill();
      before.state.pendingPhotos.push(await takePhoto(before.state));
      const phone = await reopenApp('android', before.state, '/');
      await phone.see('Remove photo 1');
    });

    test('the activity alone', async () => {
      const phone = await behindTheCamera();
      await phone.ask('stop');
      await phone.rest();
      phone.state.pendingPhotos.push(await takePhoto(phone.state));
      await phone.ask('run');
      await phone.see('Remove photo 1');

      // The camera's own answer never comes, and must not hold up the next permission.
      delete phone.state.permissions.location;
      await phone.follow('/addresses/new');
      await phone.press('Use my location');
      await phone.dialog('location permission');
    });
  });
});

describe('on iOS', () => {
  test('a reinstall does not sign the last user in', async () => {
    const before = await openApp('ios', await people.resident(), '/');
    await before.see('Book a pickup');
    await before.finish();
    before.state.stored.clear();
    await (await reopenApp('ios', before.state, '/')).see('Send code');
  });

  test('a new voucher opens once its question has gone', async () => {
    const phone = await openApp('ios', await people.signIn('resident@example.com'), '/rewards?tab=offers');
    await phone.press(/^Redeem/);
    await phone.see(wordsAt('en', 'rewards.offers.question'));
    await phone.press(wordsAt('en', 'rewards.offers.confirm'));
    await phone.see(wordsAt('en', 'rewards.vouchers.howToUse'));
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a pin is read from pasted text, and moved by a tap on the streets', async () => {
    const resident = await people.resident();
    const phone = await openApp(platform, resident, '/addresses/new', { hasMapsKey: true });
    await phone.type('Street and number', '4 Sample Lane');
    await phone.type('Coordinates', `40°41'21.3"N 74°02'40.2"W`);
    await phone.rest();
    const [marker] = await phone.ask('findViews', 'RNMapsMarker');
    expect(marker.props.coordinate).toEqual({ latitude: 40.68925, longitude: -74.0445 });

    const [map] = await phone.ask('findViews', 'RNMapsMapView');
    expect(map.props.region).toMatchObject(marker.props.coordinate);
    await phone.ask('dispatch', map.tag, 'Press', { coordinate: { latitude: 40.69, longitude: -74.04 } });
    await phone.press('Save address');
    await phone.see('Book a pickup');
    expect((await resident.get('/addresses')).items).toContainEqual(
      expect.objectContaining({ lat: 40.69, lng: -74.04 }),
    );
  });

  test('the photo picker opens once its sheet has gone', async () => {
    const phone = await openApp(platform, await people.resident(), '/feed/new');
    await phone.press('Add photo', /^Choose/);
    (await phone.dialog('photo library')).answer(true);
    await phone.see('Remove photo 1');
  });

  test('a notice has a sound and an icon', async () => {
    const { resident, collector, pickup } = await acceptedPickup();
    const phone = await openApp(platform, resident, '/profile');
    await phone.see('Profile');
    await collector.post(`/pickups/${pickup.id}/en-route`, TEST_PIN);
    const notice = await phone.until('a notice', () => phone.state.notices[0]);
    expect(notice.data).toEqual({ path: `/pickups/${pickup.id}` });
    if (platform === 'ios') return expect(notice.ios.sound).toBe('default');
    expect(notice.android.smallIcon).toBe('notice_icon');
    expect(phone.state.channels.get(notice.android.channelId).sound).toBe('default');
  });

  test('a reminder wakes the phone, outlasts the app, opens its job and goes with it', async () => {
    const { resident, collector, pickup } = await acceptedPickup({ isScheduled: true });
    const before = await openApp(platform, collector, '/');
    const { state } = before;
    const { notice, trigger } = await before.until('a reminder', () => [...state.reminders.values()][0]);
    const clockGap = Date.now() - Date.parse((await collector.get('/config')).now);
    expect(Math.abs(trigger.timestamp - clockGap + 30 * MINUTE - Date.parse(pickup.slotStart))).toBeLessThan(
      MINUTE,
    );
    // notifee's SET_AND_ALLOW_WHILE_IDLE
    expect(trigger.alarmManager).toEqual({ type: 1 });
    await before.ask('stop');
    await before.finish();
    expect(state.reminders.size).toBe(1);

    state.pressedNotice = { notification: notice };
    const phone = await reopenApp(platform, state, '/');
    await phone.see('Navigate');
    await resident.post(`/pickups/${pickup.id}/cancel`);
    await phone.until('no reminder', () => state.reminders.size === 0);
  });
});
