// A backup does not know of the money that has moved since. Until the operator has recorded it, none leaves.
import { hash } from 'node:crypto';
import { z } from 'zod';
import { limits } from '#core/limits.js';
import { parseContact } from '../accounts/contacts.js';
import { findOrCreateUser, lockUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { setColumns } from '../db/rows.js';
import { amountMinor, id, text } from '../http/fields.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { lineRefusals, recordPayment, recordPayout, recordRefund } from './bank-lines.js';

const CASE_KIND = 'restored';
const USER_ID = z.regexes.guid;
const MOST_LINES_SHOWN = 500;

const refuse = defineRefusals({
  user_not_in_backup: [
    422,
    'The backup has nobody with that contact. If they joined after it, say that they are new.',
    'لا أحد في النسخة الاحتياطية بجهة الاتصال هذه. إن كان قد انضم بعدها فحدّد أنه جديد.',
  ],
  not_a_provider: [422, 'That user is not a provider.', 'هذا المستخدم ليس مقدّم خدمة.'],
});

// Runs in the transaction that fills the database, so that no restored city is ever without its hold.
// The schema is still the backup's, so it touches only what every release has had.
export async function holdRestoredCity(db, now) {
  const caseId = newId();
  const last = await db
    .selectFrom('ledgerEntries')
    .select(db.fn.max('createdAt').as('lastEntryAt'))
    .executeTakeFirst();
  const details = JSON.stringify({ ...last, transferIds: [], fingerprints: [] });
  for (const table of ['sessions', 'signInCodes']) await db.deleteFrom(table).execute();
  await db
    .insertInto('cases')
    .values({ id: caseId, kind: CASE_KIND, refId: caseId, freezesUser: 1, details, createdAt: now })
    .execute();
  return caseId;
}

async function userNamed(ctx, typed, isNew) {
  if (USER_ID.test(typed)) return orNotFound(await lockUser(ctx, typed.toLowerCase()));
  const contact = parseContact(typed, ctx.config.phoneCountry);
  const known = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(contact.kind, '=', contact.value)
    .executeTakeFirst();
  if (!known && !isNew) throw refuse.user_not_in_backup();
  return lockUser(ctx, (known ?? (await findOrCreateUser(ctx, contact))).id);
}

const person = text(limits.contact);

const lineAction = (summary, record, moreFields) => ({
  summary,
  keepsOpen: true,
  input: z.strictObject({
    user: person.describe('Their id, e-mail address or phone number'),
    amountMinor,
    reference: text(limits.name).describe("The bank's own"),
    ...moreFields,
    isNew: z.boolean().optional().describe('They joined after the backup'),
  }),
  async run(ctx, { settled, input }) {
    const user = await userNamed(ctx, input.user, input.isNew);
    const provider = input.provider && (await userNamed(ctx, input.provider, input.isNew));
    if (provider?.role && provider.role !== 'provider') throw refuse.not_a_provider();

    // A charge that the gateway has settled keeps the gateway's reference, so the books alone cannot tell.
    const { details } = settled;
    const fingerprint = hash(
      'sha256',
      [summary, user.id, input.amountMinor, input.reference.toLowerCase()].join(),
      'base64url',
    );
    if (details.fingerprints.includes(fingerprint)) throw lineRefusals.already_recorded();
    const transferId = await record(ctx, settled, { ...input, user, provider });
    details.fingerprints.push(fingerprint);
    details.transferIds.push(transferId);
    await setColumns(ctx, 'cases', settled.id, { details: JSON.stringify(details) });
    return { refId: transferId, details: { amountMinor: input.amountMinor, reference: input.reference } };
  },
});

async function describe(ctx, { id, details }) {
  const transfers = ctx.db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['kind', 'amountMinor', 'name', 'userId'])
    .orderBy('transfers.id')
    .limit(MOST_LINES_SHOWN);
  const recordedIds = ['', ...details.transferIds.slice(-MOST_LINES_SHOWN)];
  return {
    lastEntryAt: ctx.iso(details.lastEntryAt),
    transferIds: undefined,
    fingerprints: undefined,
    unsettledAtBackup: await transfers
      .select('batchId')
      .where('transfers.id', '<', id)
      .where('settledAt', 'is', null)
      .execute(),
    recorded: await transfers
      .select('gatewayRef as reference')
      .where('transfers.id', 'in', recordedIds)
      .execute(),
  };
}

export const restoreCases = {
  [CASE_KIND]: {
    describe,
    actions: {
      record_payout: lineAction('The bank paid a user: take it out of their wallet', recordPayout),
      record_refund: lineAction(
        'The bank refunded a resident: close the booking without refunding again',
        recordRefund,
        {
          bookingId: id.optional().describe('Needed only if several fit, or it has been released'),
        },
      ),
      record_payment: lineAction(
        'A resident paid: credit the provider who did the job, or else return it',
        recordPayment,
        {
          provider: person.optional().describe('Who did the job, if it was done'),
        },
      ),
      close: { summary: 'Everything is recorded: let payouts and refunds go' },
    },
  },
};
