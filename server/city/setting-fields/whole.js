import { z } from 'zod';

// 1,000 basis points are 10%. A Milli amount is in thousandths of a major unit.
export const whole = (min, max, preset, description) =>
  z.int().min(min).max(max).default(preset).describe(description);
