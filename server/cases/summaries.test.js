import { expect, test } from 'vitest';
import { assembleFeatures } from '../features.js';
import { CASE_SUMMARIES } from './summaries.js';

test.each([true, false])('every kind of case has a summary, and no other (demo: %s)', (isDemo) => {
  expect(Object.keys(CASE_SUMMARIES).sort()).toEqual(
    Object.keys(assembleFeatures({ isDemo }).caseKinds).sort(),
  );
});
