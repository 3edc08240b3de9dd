// Makes a pickup, for a resident who books one or for their series.
import { snapPin } from '#core/distances.js';
import { presentMaterial, readMaterials } from '../city/catalog.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { newCode } from './handover.js';
import { insertPickup } from './store.js';

export async function currentTerms(ctx) {
  const settings = await readSettings(ctx);
  return {
    rates: (await readMaterials(ctx)).map(presentMaterial),
    fee: { baseMilli: settings.collectorBaseFeeMilli, perKgMilli: settings.collectorFeePerKgMilli },
    maxKg: settings.maxKgPerMaterial,
  };
}

// A pickup's own copy of a saved address.
export function placeAt({ id, label, line, floor, gate, landmark, lat, lng }) {
  const area = snapPin({ lat, lng });
  const address = { label, line, floor, gate, landmark, lat, lng };
  return { addressId: id, address, areaLat: area.lat, areaLng: area.lng };
}

export function createPickup(ctx, { id = newId(), address, slotStart, ...fields }) {
  const now = ctx.clock.now();
  return insertPickup(ctx, {
    id,
    residentId: address.userId,
    status: 'requested',
    mode: slotStart ? 'scheduled' : 'now',
    slotStart,
    wantedAt: slotStart ?? now,
    ...placeAt(address),
    handoverCode: newCode(),
    wrongCodes: [],
    formerCollectors: [],
    createdAt: now,
    queuedAt: now,
    ...fields,
  });
}
