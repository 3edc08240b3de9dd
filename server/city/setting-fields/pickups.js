import { whole } from './whole.js';

export default {
  shown: {
    collectorBaseFeeMilli: whole(0, 1e9, 1000, 'Collector fee per pickup'),
    collectorFeePerKgMilli: whole(0, 1e8, 50, 'Collector fee per kg'),
    maxKgPerMaterial: whole(1, 10_000, 200, 'Most kg of one material in a pickup'),
    firstSlotHour: whole(0, 22, 8, 'Hour at which the first slot of a day starts'),
    lastSlotHour: whole(0, 22, 18, 'Hour at which the last slot of a day starts'),
    maxActiveJobs: whole(1, 100, 10, 'Most unfinished pickups that one collector can hold'),
  },
  operatorOnly: {
    heavyResidentKg: whole(1, 1e6, 100, 'More kg than this from one resident in 24 h opens a case'),
    heavyCollectorKg: whole(1, 1e6, 1000, 'More kg than this by one collector in 24 h opens a case'),
  },
};
