// What each party may know of a pickup. A field that is not theirs is left out.
import { receiptOf } from '#core/pickup-points.js';
import { CONTEST_WINDOW, SLOT_LENGTH, earliestSetOff, isActive, nextDeadline } from '#core/pickup-states.js';
import { extend } from '#core/records.js';
import { toCo2Kg, toKg } from '#core/weights.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { photoUrl } from '../photos/photos.js';
import { triesLeftOf } from './handover.js';
import { presentSlot } from './slots.js';
import { worthOf } from './weights.js';

// All that a collector learns before accepting.
export function presentRequest(ctx, pickup, { showsFee }) {
  const { id, status, mode, slotStart, estimated, terms, areaLat, areaLng } = pickup;
  const { centiKg, points, co2Centigrams, feeMinor } = worthOf(ctx, estimated, terms);
  return {
    id,
    status,
    mode,
    slotStart: ctx.iso(slotStart),
    slotEnd: ctx.iso(slotStart && slotStart + SLOT_LENGTH),
    estItems: estimated.map(({ materialCode, centiKg }) => ({ materialCode, kg: toKg(centiKg) })),
    estimate: { kg: toKg(centiKg), points, co2Kg: toCo2Kg(co2Centigrams), ...(showsFee && { feeMinor }) },
    area: areaLat === null ? null : { lat: areaLat, lng: areaLng },
    createdAt: ctx.iso(pickup.createdAt),
  };
}

// A pickup has one item per material, so the two name it.
function weighedOf({ id: pickupId, estimated, verified, terms }) {
  const { items, ...totals } = receiptOf(estimated, verified, terms.rates);
  return {
    items: items.map((item) => ({ id: `${pickupId}_${item.materialCode}`, pickupId, ...item })),
    ...totals,
  };
}

const presentReceipt = (ctx, pickup, { showsFee }) =>
  extend(weighedOf(pickup), {
    ...(showsFee && { feeMinor: worthOf(ctx, pickup.verified, pickup.terms).feeMinor }),
    collectedAt: ctx.iso(pickup.collectedAt),
    correctedAt: ctx.iso(pickup.correctedAt),
  });

const presentCollector = (pickup) => ({
  id: pickup.collectorId,
  name: pickup.collectorName,
  avatarUrl: photoUrl(pickup.collectorPhotoId),
  ...ratingOf({ starsSum: pickup.starsSum, reviewCount: pickup.reviewCount ?? 0 }),
});

function presentShared(ctx, pickup, options) {
  const deadline = nextDeadline(pickup);
  return extend(presentRequest(ctx, pickup, options), {
    residentId: pickup.residentId,
    collectorId: pickup.collectorId,
    collector: pickup.collectorId && presentCollector(pickup),
    rates: pickup.terms.rates,
    maxKg: pickup.terms.maxKg,
    codeTriesLeft: triesLeftOf(pickup),
    acceptedAt: ctx.iso(pickup.acceptedAt),
    enRouteAt: ctx.iso(pickup.enRouteAt),
    arrivedAt: ctx.iso(pickup.arrivedAt),
    endedAt: ctx.iso(pickup.endedAt),
    deadline: deadline ? { action: deadline.action, at: ctx.iso(deadline.at) } : null,
    isOverdue: Boolean(pickup.flaggedAt) && isActive(pickup.status),
    cancelReason: pickup.cancelReason,
    reasonNote: pickup.reasonNote,
    receipt: pickup.verified && presentReceipt(ctx, pickup, options),
    stars: pickup.stars,
    contestStatus: pickup.contestStatus,
  });
}

const presentDoor = ({ address, note, photoId, residentName, residentPhone }) => ({
  address,
  note,
  photoUrl: photoUrl(photoId),
  resident: { name: residentName, phone: residentPhone },
});

export const needsSlotOffer = ({ status, flaggedAt }) => status === 'requested' && Boolean(flaggedAt);

function forResident(ctx, pickup, slotStarts) {
  const offered = needsSlotOffer(pickup) && slotStarts.find((start) => start > pickup.wantedAt);
  const canContest = pickup.status === 'completed' && !pickup.contestStatus;
  return extend(presentShared(ctx, pickup, { showsFee: false }), {
    ...presentDoor(pickup),
    addressId: pickup.addressId,
    handoverCode: pickup.handoverCode,
    wasReturned: pickup.status === 'requested' && Boolean(pickup.returnedAt),
    slotOffer: offered ? presentSlot(ctx, offered) : null,
    contestUntil: canContest ? ctx.iso(pickup.endedAt + CONTEST_WINDOW) : null,
  });
}

const forCollector = (ctx, pickup) =>
  extend(presentShared(ctx, pickup, { showsFee: true }), {
    ...(isActive(pickup.status) && presentDoor(pickup)),
    feeTerms: pickup.terms.fee,
    setOffFrom: ctx.iso(pickup.slotStart && earliestSetOff(pickup.slotStart)),
  });

const forOperator = (ctx, pickup) =>
  extend(presentShared(ctx, pickup, { showsFee: true }), presentDoor(pickup));

export const presentFor = { resident: forResident, collector: forCollector, admin: forOperator };
