import { SECOND } from '#core/durations.js';
import { describe, expect, test } from 'vitest';
import { quotedRequest } from '#server/testing/services.js';
import { openApp, people, PLATFORMS, reopenApp } from './support/city.js';
import { acceptedPickup } from './support/pickups.js';

describe.each(PLATFORMS)('%s', (platform) => {
  test('a person signs in with a code', async () => {
    const { contact } = await people.resident();
    const phone = await openApp(platform, null, '/');
    await phone.type(/e-?mail/i, contact);
    await phone.press('Send code');
    await phone.type(/code/i, '123456');
    await phone.see('Book a pickup');
  });

  test('a resident books a pickup, and hears that it is accepted', async () => {
    const resident = await people.resident();
    const phone = await openApp(platform, resident, '/');
    await phone.press(/^Book a pickup/, /^Plastic/);
    await phone.type('Estimated weight of Plastic (PET)', '٢٫٤');
    await phone.see('About 24 points');
    await phone.press('Continue', /^Scheduled/, /^Tomorrow/, /^18:00/, /^Book for/);
    await phone.see('Your slot is booked');
    const [pickup] = (await resident.get('/pickups')).items;
    expect(pickup).toMatchObject({ estItems: [{ materialCode: 'plastic_pet', kg: 2.4 }] });
    await phone.see(pickup.handoverCode);

    await (await people.collector({ name: 'Sample Rider' })).post(`/pickups/${pickup.id}/accept`);
    await phone.see('Sample Rider');
  });

  test('a collector scans, weighs and completes', async () => {
    const { resident, collector, pickup } = await acceptedPickup();
    const phone = await openApp(platform, collector, '/jobs', { hasMapsKey: true });
    await phone.press(/1 Test Street/, 'Navigate', 'Set off', 'Mark arrived', /^Scan/);
    expect(phone.state.handedOver).toEqual([
      expect.stringMatching(platform === 'ios' ? /^https:..maps.apple.com/ : /^geo:/),
    ]);

    await phone.press('Turn the light on');
    await phone.rest();
    const [camera] = await phone.ask('findViews', 'ExpoCamera');
    expect(camera.props).toMatchObject({ enableTorch: true, barcodeScannerEnabled: true });
    await phone.ask('dispatch', camera.tag, 'BarcodeScanned', { type: 'qr', data: pickup.handoverCode });
    await phone.press('2', 'Decimal point', '5', 'Complete');
    await phone.see('You earned $1.13');
    expect((await resident.get('/wallet')).pointsBalance).toBe(25);
  });

  test('a bag is collected after a cold start with no connection, and sent with its photo later', async () => {
    const { resident, collector, pickup } = await acceptedPickup({ leftOutside: true });
    const before = await openApp(platform, collector, `/job/${pickup.id}`);
    await before.see('Set off');
    await before.until('the job to be saved', () =>
      [...before.state.stored.values()].join().includes(pickup.id),
    );
    await before.finish();

    before.state.isOffline = true;
    const phone = await reopenApp(platform, before.state, `/job/${pickup.id}`);
    await phone.see(/^You are offline/);
    await phone.press('Set off', 'Mark arrived');
    await phone.type('Handover code', pickup.handoverCode);
    await phone.type('Type the code once more', pickup.handoverCode);
    await phone.press('3', /photo/i, 'Take a photo');
    (await phone.dialog('camera')).answer(true);
    await phone.press('Complete');
    await phone.see('Saved, not yet verified');

    phone.state.isOffline = false;
    await phone.skip(10 * SECOND);
    await phone.see(/^You earned/);
    expect((await resident.get(`/pickups/${pickup.id}`)).loadPhotoUrl).toMatch(/photos/);
  });

  test('a provider’s price is read with its sign and a decimal comma', async () => {
    const { request } = await quotedRequest(people);
    const phone = await openApp(platform, await people.provider(), `/requests/${request.id}`);
    await phone.type(/price/i, '$5,25');
    await phone.see('$6.24');
  });

  test('a resident accepts a quote', async () => {
    const { resident, request } = await quotedRequest(people, { providerOptions: { name: 'Sample First' } });
    const phone = await openApp(platform, resident, `/requests/${request.id}`);
    await phone.press('Accept Sample First', /^Pay /);
    await phone.see(/^Confirmed/);
    expect((await resident.get('/bookings')).items).toMatchObject([{ status: 'confirmed' }]);
  });
});
