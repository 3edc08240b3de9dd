// A resident changes an open request, directly or by correcting the address that it uses.
import { distanceKm } from '#core/distances.js';
import { BINDING_PARTS, followTasks, isSameTasks } from '#core/quote-terms.js';
import { findAddress } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { publishChange } from '../changes/publish.js';
import { runHooks } from '../hooks.js';
import { notifyAll } from '../notices/notify.js';
import { deletePhoto } from '../photos/photos.js';
import { spreadNews } from './news.js';
import { attachPhotos, placeColumns } from './posting.js';
import { aboutRequest } from './present.js';
import { audienceOf } from './reach.js';
import { edits, refuse, requireOpen, requireUsableWindow } from './refusals.js';
import { firstDeadline, lockOwnRequest, lockRequest } from './requests.js';
import { heldQuoteId, openRequestsOf, sentQuotesOn, updateQuote, updateRequest } from './rows.js';

// A pin that is put right by less than this is the same place to a provider.
const SAME_PLACE_KM = 0.2;

const SHOWN_COLUMNS = ['description', 'photoIds', 'tasks', 'needsMaterials', 'leewayHours'];

const differ = (before, after, columns) => columns.some((column) => before[column] !== after[column]);

const IS_CHANGED = {
  tasks: (before, after) => !isSameTasks(JSON.parse(before.tasks), JSON.parse(after.tasks)),
  place: (before, after) =>
    before.addressId !== after.addressId ||
    (before.address !== after.address &&
      distanceKm(JSON.parse(before.address), JSON.parse(after.address)) > SAME_PLACE_KM),
  window: (before, after) => differ(before, after, ['windowStart', 'windowEnd']),
};

const bindingChanges = (before, after) => BINDING_PARTS.filter((part) => IS_CHANGED[part](before, after));

// A quote names the tasks that it leaves out by their places, so those follow the edited list.
async function carryOver(ctx, quote, { before, after, parts }) {
  const lists = [before, after].map(({ tasks }) => JSON.parse(tasks));
  const follow = ({ leftOutTasks }) => ({
    leftOutTasks: JSON.stringify(followTasks(JSON.parse(leftOutTasks), ...lists)),
  });
  const previous = JSON.parse(quote.previous);
  const toConfirm = new Set([...JSON.parse(quote.unconfirmed ?? '[]'), ...parts]);
  await updateQuote(ctx, quote.id, {
    ...follow(quote),
    previous: previous && JSON.stringify({ ...previous, ...follow(previous) }),
    unconfirmed: toConfirm.size ? JSON.stringify([...toConfirm]) : null,
  });
  if (parts.length) await runHooks(ctx, 'quoteChanged', quote);
}

async function applyEdit(ctx, before, columns) {
  const after = { ...before, ...columns };
  const parts = bindingChanges(before, after);
  const touchesQuotes = parts.length > 0 || before.tasks !== after.tasks;
  await updateRequest(ctx, before.id, {
    ...columns,
    ...(touchesQuotes && { version: before.version + 1 }),
    ...(parts.includes('window') && { dueAt: firstDeadline(after) }),
  });

  const quotes = await sentQuotesOn(ctx, before);
  if (touchesQuotes) for (const quote of quotes) await carryOver(ctx, quote, { before, after, parts });
  const providerIds = quotes.map((quote) => quote.providerId);
  if (parts.length || differ(before, after, SHOWN_COLUMNS)) {
    await notifyAll(
      ctx,
      providerIds,
      parts.length ? 'request_changed' : 'request_edited',
      aboutRequest(after),
    );
  }
  const leftBehind = differ(before, after, ['lat', 'lng']) ? await audienceOf(ctx, before) : [];
  await publishChange(ctx, leftBehind, 'inbox');
  await publishChange(ctx, [...providerIds, ...leftBehind], 'request', before.id);
  await spreadNews(ctx, after);
}

async function replacePhotos(ctx, user, request, photoIds) {
  const attached = await attachPhotos(ctx, user, request.id, photoIds);
  for (const id of JSON.parse(request.photoIds)) if (!photoIds.includes(id)) await deletePhoto(ctx, id);
  return attached;
}

export async function editRequest(ctx, user, id, changes) {
  await lockActiveUser(ctx, user);
  const request = await lockOwnRequest(ctx, user, id);
  requireOpen(request);
  const { category = request.category, addressId, photoIds, tasks, needsMaterials, ...plain } = changes;
  if (category !== request.category) throw refuse.category_fixed();

  const columns = {
    ...plain,
    needsMaterials: Number(needsMaterials ?? request.needsMaterials),
    ...(tasks && { tasks: JSON.stringify(tasks) }),
    ...(photoIds && { photoIds: await replacePhotos(ctx, user, request, photoIds) }),
    ...(addressId && placeColumns(await findAddress(ctx, user, addressId))),
  };
  if (!differ(request, columns, Object.keys(columns))) return;

  const edited = { ...request, ...columns };
  const parts = bindingChanges(request, edited);
  if (parts.includes('window')) requireUsableWindow(ctx, edited);
  if (parts.length && (await heldQuoteId(ctx, request))) throw refuse.quote_held();
  await edits.spend(ctx, id);
  await applyEdit(ctx, request, columns);
}

async function lockRequestsAt(ctx, address) {
  const locked = [];
  for (const { id, addressId } of await openRequestsOf(ctx, address.userId)) {
    if (addressId === address.id) locked.push(await lockRequest(ctx, id));
  }
  return locked.filter(({ status }) => status === 'open');
}

export async function addressChanged(ctx, address) {
  const columns = placeColumns(address);
  for (const request of await lockRequestsAt(ctx, address)) {
    if (IS_CHANGED.place(request, columns)) await edits.spend(ctx, request.id);
    await applyEdit(ctx, request, columns);
  }
}

// The request keeps its quotes, which can be paid once it has an address again.
export async function addressRemoved(ctx, address) {
  for (const { id } of await lockRequestsAt(ctx, address)) {
    await updateRequest(ctx, id, { address: null });
    await publishChange(ctx, [address.userId], 'request', id);
  }
}
