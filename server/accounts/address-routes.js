import { z } from 'zod';
import { limits } from '#core/limits.js';
import { wholeList } from '../db/page.js';
import { pageOf } from '../http/answers.js';
import { optionalText, pin, text } from '../http/fields.js';
import { addAddress, listAddresses, removeAddress, replaceAddress } from './addresses.js';
import { addressAnswer } from './answers.js';

const accessNote = optionalText(limits.accessNote);
const address = z.object({
  label: text(limits.addressLabel),
  line: text(limits.addressLine),
  floor: accessNote,
  gate: accessNote,
  landmark: accessNote,
  ...pin,
});

export const addressRoutes = [
  {
    method: 'GET',
    url: '/addresses',
    summary: 'Your saved addresses, oldest first',
    access: ['resident'],
    answer: pageOf(addressAnswer),
    handle: async (ctx, { user }) => wholeList(await listAddresses(ctx, user)),
  },
  {
    method: 'POST',
    url: '/addresses',
    summary: 'Save an address',
    access: ['resident'],
    body: address,
    answer: addressAnswer,
    handle: (ctx, { user, body }) => addAddress(ctx, user, body),
  },
  {
    method: 'PUT',
    url: '/addresses/:id',
    summary: 'Replace an address; jobs already booked keep the old one',
    access: ['resident'],
    body: address,
    answer: addressAnswer.extend({
      outdatedPickups: z.int().describe('How many POST /pickups/follow-address would update'),
    }),
    handle: (ctx, { user, params, body }) => replaceAddress(ctx, user, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/addresses/:id',
    summary: 'Remove an address; jobs already booked keep it',
    access: ['resident'],
    handle: (ctx, { user, params }) => removeAddress(ctx, user, params.id),
  },
];
