// A photo is private to its owner and the operator until it is attached to something. From then on its
// purpose, which a feature declares as canSee(ctx, user, refId), decides who else may see it.
import { DAY } from '#core/durations.js';
import { newId } from '../db/ids.js';
import { commonRefusals, defineRefusals, orNotFound } from '../refusals.js';

const UNATTACHED_LIFETIME = 7 * DAY;
const MAX_UPLOADS_PER_DAY = 200;

const refuse = defineRefusals({
  photo_unavailable: [
    422,
    'That photo is no longer available. Add it again.',
    'الصورة لم تعد متاحة. أضفها مجددًا.',
  ],
  too_many_photos: [
    429,
    `You can add ${MAX_UPLOADS_PER_DAY} photos a day.`,
    `يمكنك إضافة ${MAX_UPLOADS_PER_DAY} صورة في اليوم.`,
  ],
});

export const photoUrl = (id) => (id ? `/api/photos/${id}` : null);

export async function requireUploadAllowance({ db, clock }, user) {
  const { count } = await db
    .selectFrom('photos')
    .select(db.fn.countAll().as('count'))
    .where('ownerId', '=', user.id)
    .where('createdAt', '>', clock.now() - DAY)
    .executeTakeFirst();
  if (count >= MAX_UPLOADS_PER_DAY) throw refuse.too_many_photos();
}

export async function storePhoto(ctx, user, { full, thumb }) {
  const id = newId();
  const createdAt = ctx.clock.now();
  await ctx.db
    .insertInto('photos')
    .values({ id, ownerId: user.id, full, thumb, createdAt, dueAt: createdAt + UNATTACHED_LIFETIME })
    .execute();
  return { id, url: photoUrl(id) };
}

// Gives the id to keep. A photo that already serves something else is copied, so each has one audience.
export async function attachPhoto(ctx, user, photoId, { purpose, refId }) {
  const owned = (query) => query.where('id', '=', photoId).where('ownerId', '=', user.id);
  const attached = await owned(ctx.db.updateTable('photos').set({ purpose, refId, dueAt: null }))
    .where((eb) => eb.or([eb('purpose', 'is', null), eb.and({ purpose, refId })]))
    .returning('id')
    .executeTakeFirst();
  if (attached) return photoId;

  const original = await owned(ctx.db.selectFrom('photos').selectAll()).executeTakeFirst();
  if (original?.purpose !== purpose) throw refuse.photo_unavailable();
  const copy = await storePhoto(ctx, user, original);
  return attachPhoto(ctx, user, copy.id, { purpose, refId });
}

export async function deletePhoto({ db }, id) {
  if (id) await db.deleteFrom('photos').where('id', '=', id).execute();
}

export async function readPhoto(ctx, user, id, size) {
  const { ownerId, purpose, refId, content } = orNotFound(
    await ctx.db
      .selectFrom('photos')
      .select(['ownerId', 'purpose', 'refId', `${size} as content`])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (ownerId === user.id) return content;
  const isInGoodStanding = ['active', 'pending'].includes(user.status);
  const canSee = ctx.features.photoPurposes[purpose];
  if (isInGoodStanding && (user.role === 'admin' || (await canSee?.(ctx, user, refId)))) return content;
  throw commonRefusals.not_found();
}

// A charity's logo is not the data of the operator who uploaded it.
export async function erasePhotos({ db }, user) {
  await db
    .deleteFrom('photos')
    .where('ownerId', '=', user.id)
    .where('purpose', 'is distinct from', 'charity')
    .execute();
}
