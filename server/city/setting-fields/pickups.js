import { z } from 'zod';
import { WEEKDAYS } from '#core/collecting-days.js';
import { whole } from './whole.js';

const MAX_CLOSED_DATES = 400;

export default {
  shown: {
    collectorBaseFeeMilli: whole(0, 1e9, 1000, 'Collector fee per pickup'),
    collectorFeePerKgMilli: whole(0, 1e8, 50, 'Collector fee per kg'),
    maxKgPerMaterial: whole(1, 10_000, 200, 'Most kg of one material in a pickup'),
    firstSlotHour: whole(0, 22, 8, 'Hour at which the first slot of a day starts'),
    lastSlotHour: whole(0, 22, 18, 'Hour at which the last slot of a day starts'),
    maxActiveJobs: whole(1, 100, 10, 'Most unfinished pickups that one collector can hold for one day'),
    closedDates: z
      .array(z.iso.date())
      .max(MAX_CLOSED_DATES)
      .default([])
      .describe('Dates without collections'),
    closedWeekdays: z
      .array(z.enum(WEEKDAYS))
      .max(WEEKDAYS.length - 1)
      .default([])
      .describe('Weekdays without collections'),
    roundSpeedKmh: whole(1, 120, 15, 'Speed at which a round is planned, in straight lines'),
    roundStopMinutes: whole(0, 120, 5, 'Minutes planned for each stop of a round'),
  },
  operatorOnly: {
    heavyResidentKg: whole(1, 1e6, 100, 'More kg than this from one resident in 24 h opens a case'),
    heavyCollectorKg: whole(1, 1e6, 1000, 'More kg than this by one collector in 24 h opens a case'),
    heavyMonthKg: whole(1, 1e6, 500, 'More kg than this from one resident in 30 days opens a case'),
    maxPairCompletions: whole(1, 1e6, 4, 'More completions than this by one pair in 24 h open a case'),
    maxCollectorCompletions: whole(
      1,
      1e6,
      60,
      'More completions than this by one collector in 24 h open a case',
    ),
    maxDroppedJobs: whole(
      1,
      1e6,
      15,
      'This many give-backs, lapses and far rejections in 24 h pause a collector',
    ),
  },
};
