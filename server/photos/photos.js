// A photo is private to its owner and the operator until it is attached to something. From then on its
// purpose, which a feature declares as canSee(ctx, user, refId), decides who else may see it.
// Attaching it to a second thing makes a twin: a row with its own audience, whose bytes are at its sourceId.
import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { newId } from '../db/ids.js';
import { setColumns } from '../db/rows.js';
import { defineAllowance } from '../limits/allowance.js';
import { commonRefusals, defineRefusals, orNotFound } from '../refusals.js';

const UNATTACHED_LIFETIME = 7 * DAY;
const NO_BYTES = Buffer.alloc(0);

const refuse = defineRefusals({
  photo_unavailable: [
    422,
    'That photo is no longer available. Add it again.',
    'الصورة لم تعد متاحة. أضفها مجددًا.',
  ],
});

export const dailyUploads = defineAllowance({
  code: 'too_many_photos',
  max: 200,
  per: DAY,
  en: (max) => `You can add ${max} photos a day.`,
  ar: (max) => `يمكنك إضافة ${max} صورة في اليوم.`,
});

export const photoUrl = (id) => (id ? `/api/photos/${id}` : null);

export async function storePhoto(ctx, user, { full, thumb, sourceId }) {
  const id = newId();
  const createdAt = ctx.clock.now();
  await ctx.db
    .insertInto('photos')
    .values({
      id,
      ownerId: user.id,
      full,
      thumb,
      sourceId,
      createdAt,
      dueAt: createdAt + UNATTACHED_LIFETIME,
    })
    .execute();
  return { id, url: photoUrl(id) };
}

// Gives the id to keep.
export async function attachPhoto(ctx, user, photoId, { purpose, refId }) {
  const owned = (query) => query.where('id', '=', photoId).where('ownerId', '=', user.id);
  const attached = await owned(ctx.db.updateTable('photos').set({ purpose, refId, dueAt: null }))
    .where((eb) => eb.or([eb('purpose', 'is', null), eb.and({ purpose, refId })]))
    .returning('id')
    .executeTakeFirst();
  if (attached) return photoId;

  const original = await owned(ctx.db.selectFrom('photos').select(['purpose', 'sourceId']))
    .$call(ctx.dialect.lock)
    .executeTakeFirst();
  if (original?.purpose !== purpose) throw refuse.photo_unavailable();
  const sourceId = original.sourceId ?? photoId;
  const twin = await storePhoto(ctx, user, { full: NO_BYTES, thumb: NO_BYTES, sourceId });
  return attachPhoto(ctx, user, twin.id, { purpose, refId });
}

// If the photo has twins, one of them takes over its bytes.
export async function deletePhoto(ctx, id) {
  if (!id) return;
  const { db, dialect } = ctx;
  const bytes = await db
    .deleteFrom('photos')
    .where('id', '=', id)
    .returning(['full', 'thumb'])
    .executeTakeFirst();
  const [heir] = await db
    .selectFrom('photos')
    .select('id')
    .where('sourceId', '=', id)
    .$call(dialect.lock)
    .execute();
  if (!heir) return;
  await setColumns(ctx, 'photos', heir.id, { sourceId: null, ...bytes });
  await db.updateTable('photos').set({ sourceId: heir.id }).where('sourceId', '=', id).execute();
}

// sourceId lies behind the bytes in a row, so it is only read where there are none.
const bytesOf = (size) => sql`case when length(${sql.ref(size)}) > 0 then ${sql.ref(size)}
  else (select ${sql.ref(size)} from photos as source where source.id = photos."sourceId") end`;

export async function readPhoto(ctx, user, id, size) {
  const { ownerId, purpose, refId, content } = orNotFound(
    await ctx.db
      .selectFrom('photos')
      .select(['ownerId', 'purpose', 'refId', bytesOf(size).as('content')])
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
