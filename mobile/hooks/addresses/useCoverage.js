import { MINUTE } from '@greenstoop/core/durations.js';
import { coverageAt } from '../../services/api/pickups';
import { useRecord } from '../useData';

export const useCoverage = (pin) =>
  useRecord(coverageAt(pin ?? {}), { enabled: Boolean(pin), staleTime: MINUTE });
