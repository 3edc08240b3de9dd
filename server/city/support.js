import { z } from 'zod';

export const supportAnswer = z
  .object({ email: z.string().nullable(), phone: z.string().nullable() })
  .describe("How users reach the city's team");

// The sender of the codes is already public, and is where a reply would go.
export const supportOf = ({ city, config }, settings) => ({
  email: settings.supportEmail || (city.isDemo ? 'operator@example.com' : config.mail?.from.address) || null,
  phone: settings.supportPhone || null,
});
