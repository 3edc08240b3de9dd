// What each party may know of a pickup. A field that is not theirs is left out.
import { receiptOf } from '#core/pickup-points.js';
import { CONTEST_WINDOW, SLOT_LENGTH, earliestSetOff, isActive, nextDeadline } from '#core/pickup-states.js';
import { toCo2Kg, toKg } from '#core/weights.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { photoUrl } from '../photos/photos.js';
import { triesLeftOf } from './handover.js';
import { presentSlot } from './slots.js';
import { worthOf } from './weights.js';

export const presentLines = (lines) =>
  lines.map(({ materialCode, centiKg }) => ({ materialCode, kg: toKg(centiKg) }));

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
    estItems: presentLines(estimated),
    estimate: { kg: toKg(centiKg), points, co2Kg: toCo2Kg(co2Centigrams), ...(showsFee && { feeMinor }) },
    area: areaLat === null ? null : { lat: areaLat, lng: areaLng },
    repeatWeeks: pickup.repeatWeeks,
    leftOutside: Boolean(pickup.leftOutside),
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
  Object.assign(weighedOf(pickup), {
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

const isDayClosed = ({ status, dayClosedAt }) => status === 'requested' && Boolean(dayClosedAt);

function presentShared(ctx, pickup, options) {
  const deadline = nextDeadline(pickup);
  return Object.assign(presentRequest(ctx, pickup, options), {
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
    isOverdue:
      Boolean(pickup.flaggedAt) && isActive(pickup.status) && !pickup.reviewAt && !isDayClosed(pickup),
    isInReview: pickup.status === 'arrived' && Boolean(pickup.reviewAt),
    loadPhotoUrl: photoUrl(pickup.loadPhotoId),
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

// The next slot. In place of a closed day, the same hour on the next open day, or else on the last one before.
function slotToOffer(ctx, pickup, slotStarts) {
  const isLater = (start) => start > pickup.wantedAt;
  if (!isDayClosed(pickup)) return slotStarts.find(isLater);
  const hourOf = (start) => ctx.iso(start).slice(11, 13);
  const atSameHour = slotStarts.filter((start) => hourOf(start) === hourOf(pickup.slotStart));
  return atSameHour.find(isLater) ?? atSameHour.at(-1) ?? slotStarts.find(isLater);
}

function forResident(ctx, pickup, slotStarts) {
  const offered = needsSlotOffer(pickup) && slotToOffer(ctx, pickup, slotStarts);
  const canContest = ['completed', 'rejected'].includes(pickup.status) && !pickup.contestStatus;
  return Object.assign(presentShared(ctx, pickup, { showsFee: false }), {
    ...presentDoor(pickup),
    addressId: pickup.addressId,
    seriesId: pickup.seriesId,
    handoverCode: pickup.handoverCode,
    isDayClosed: isDayClosed(pickup),
    hadCollector: Boolean(pickup.collectorId) || pickup.formerCollectors.length > 0,
    wasReturned: pickup.status === 'requested' && Boolean(pickup.returnedAt),
    slotOffer: offered ? presentSlot(ctx, offered) : null,
    contestUntil: canContest ? ctx.iso(pickup.endedAt + CONTEST_WINDOW) : null,
  });
}

const forCollector = (ctx, pickup) =>
  Object.assign(presentShared(ctx, pickup, { showsFee: true }), {
    ...(isActive(pickup.status) && presentDoor(pickup)),
    feeTerms: pickup.terms.fee,
    setOffFrom: ctx.iso(pickup.slotStart && earliestSetOff(pickup.slotStart)),
  });

const forOperator = (ctx, pickup) =>
  Object.assign(presentShared(ctx, pickup, { showsFee: true }), presentDoor(pickup));

export const presentFor = { resident: forResident, collector: forCollector, admin: forOperator };
