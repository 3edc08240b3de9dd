import { button, expect, field, heading, text } from './fixtures.js';

export const SAVED = 'Saved, not yet verified';

export async function travel(page) {
  await button(page, 'Set off').click();
  await button(page, 'Mark arrived').click();
  await expect(heading(page, 'At the door')).toBeVisible();
}

export const typeCode = (page, code) => field(page, /^(Handover code|Type the code once more)$/).fill(code);

export async function typeCodeTwice(page, code) {
  await typeCode(page, code);
  await expect(text(page, 'Type the code once more')).toBeVisible();
  await typeCode(page, code);
}

export async function keyIn(page, weight) {
  for (const key of weight) await button(page, key === '.' ? 'Decimal point' : key).click();
}

// From an accepted job's screen, with the network cut.
export async function finishOffline(page, code, weight) {
  await travel(page);
  await typeCodeTwice(page, code);
  await keyIn(page, weight);
  await button(page, 'Complete').click();
  await expect(text(page, SAVED)).toBeVisible();
}

export const pointsOf = async (resident) => (await resident.get('/wallet')).pointsBalance;
