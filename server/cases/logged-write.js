import { limits } from '#core/limits.js';
import { optionalText } from '../http/fields.js';
import { logAction } from './action-log.js';

// An operator's route that changes one record. It takes a `note` beside its body and logs both.
// change(ctx, { operator, id, input }) gives the record.
export const loggedWrite = ({ action, body, change, ...route }) => ({
  ...route,
  access: ['admin'],
  body: body.extend({ note: optionalText(limits.reason) }),
  async handle(ctx, { user: operator, params, body: { note, ...input } }) {
    const record = await change(ctx, { operator, id: params.id, input });
    // The record has the values in the operator's units; the parsed input has them in ours.
    const changed = Object.entries(input).map(([field, value]) => [field, record[field] ?? value]);
    await logAction(ctx, operator, { action, refId: record.id, note, details: Object.fromEntries(changed) });
    return record;
  },
});
