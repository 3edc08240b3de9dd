import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { collect, pickupScene, weighed } from '../testing/pickups.js';
import { statementOf } from '../testing/services.js';
import { PAYOUT_ACCOUNT } from '../testing/wallets.js';

const items = weighed({ paper: 2 });

const CORRECTIONS = {
  'as its case closes': ({ settle }) => settle('heavy_collector', 'correct', { items }),
  async 'before its case closes'({ operator, settle }, { id }) {
    await operator.post(`/admin/pickups/${id}/correct`, { items, note: 'Weighed again' });
    await settle('heavy_collector', 'clear');
  },
};

test.each(Object.entries(CORRECTIONS))(
  'a held withdrawal does not escape a correction made %s',
  async (_, correct) => {
    const scene = await pickupScene(await testCity());
    const { city, resident, collector, operator, balances } = scene;
    await operator.patch('/admin/settings', { heavyCollectorKg: 150 });
    await collector.put('/wallet/payout-account', PAYOUT_ACCOUNT);
    const pickup = await collect(resident, collector, { paper: 200 });
    await city.advance(1);
    expect((await collector.post('/wallet/withdraw', { amountMinor: 1100 })).status).toBe('pending');

    await correct(scene, pickup);
    await city.advance(1);
    expect(await balances()).toEqual([8, 110]);
    expect(await statementOf(collector)).toContain('withdrawal -1100 failed');
  },
);
