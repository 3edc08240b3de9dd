import { sql } from 'kysely';
import { parseContact } from '../accounts/contacts.js';
import { outstandingFor } from '../accounts/deletion.js';
import { hasInName } from '../accounts/name-search.js';
import { showUser } from '../accounts/users.js';
import { isFrozen } from '../cases/cases.js';
import { presentPage, readPage } from '../db/page.js';
import { recentRecords } from './history.js';

// What has an @, or no letter at all, is meant as a contact.
const isContact = (search) => search.includes('@') || !/\p{L}/u.test(search);

async function matching(ctx, search) {
  if (!isContact(search)) return hasInName(ctx, search);
  const { kind, value } = parseContact(search, ctx.config.phoneCountry);
  return (eb) => eb(kind, '=', value);
}

export async function listUsers(ctx, { search, role, ...paging }) {
  const isMatch = search && (await matching(ctx, search));
  const users = ctx.db
    .selectFrom('users')
    .select(['id', 'role', 'status', 'name', 'phone', 'email', 'createdAt'])
    .$if(Boolean(role), (query) => query.where('role', '=', sql.lit(role)))
    .$if(Boolean(search), (query) => query.where(isMatch));
  return presentPage(await readPage(users, paging), (user) => ({
    ...user,
    createdAt: ctx.iso(user.createdAt),
  }));
}

export async function showAccount(ctx, id) {
  const user = await showUser(ctx, id);
  return {
    ...user,
    isFrozen: await isFrozen(ctx, id),
    outstanding: await outstandingFor(ctx, user),
    ...(await recentRecords(ctx, user)),
  };
}
