import { threadPath } from '#core/threads.js';
import { quotedRequest } from '#server/testing/services.js';
import { addPhoto, button, expect, field, test, text } from './support/fixtures.js';

test('messages arrive live, and one whose answer was lost goes once after a restart', async ({
  people,
  open,
}) => {
  const { resident, provider, request, offer } = await quotedRequest(people);
  const theirs = await open(provider, threadPath({ requestId: request.id, providerId: provider.id }));
  const ours = await open(resident, `/requests/${request.id}`);

  await field(theirs, 'Message').fill('Is there an oven?');
  await button(theirs, 'Send').dblclick();
  await button(ours, /1 new message/).click();
  await expect(text(ours, 'Is there an oven?')).toHaveCount(1);

  await ours.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await addPhoto(ours);
  await expect(button(ours, 'Remove photo')).toBeVisible();
  await field(ours, 'Message').fill('Yes, this one');
  await button(ours, 'Send').click();
  await expect(button(theirs, /Photo/)).toBeVisible();
  await ours.unrouteAll({ behavior: 'wait' });
  const sentAgain = ours.waitForResponse('**/messages');
  await ours.reload();
  await sentAgain;

  await offer(provider, { priceMinor: 11_000 });
  for (const page of [ours, theirs]) {
    await expect(text(page, /^Quote revised from/)).toBeVisible();
    await expect(text(page, 'Yes, this one')).toHaveCount(1);
  }
  await expect(text(ours, 'Not sent yet')).toBeHidden();
});
