// What a request asks for and a quote promises, beyond price and window.
import { minorPerMajor, scaleHalfUp } from './money.js';

export const QUOTE_KINDS = ['fixed', 'visit'];

// This window only, about a day either way, and any time that week.
export const LEEWAYS = [0, 36, 168];

export const DEFAULT_LEEWAY_HOURS = 36;
export const DEFAULT_WORK_MINUTES = 60;

// A change to one of these asks providers to confirm their quotes.
export const BINDING_PARTS = ['tasks', 'place', 'window'];

export const termLimits = {
  tasks: 10,
  task: 80,
  leewayHours: 168,
  workMinutes: 14 * 24 * 60,
  jobsAtOnce: 20,
};

export const minimumPrice = ({ minQuoteMilli }, minorDigits) =>
  Math.max(1, scaleHalfUp(minQuoteMilli, minorPerMajor(minorDigits), 1000));

const spelling = (task) => task.toLowerCase();

export const placeOfTask = (tasks, task) => tasks.map(spelling).indexOf(spelling(task));

// Drops stray spaces, empty rows and repeats.
export const tidyTasks = (typed) =>
  typed
    .map((task) => (task ?? '').replace(/\s+/g, ' ').trim())
    .filter((task, index, all) => task && placeOfTask(all, task) === index);

export const isSameTasks = (one, other) =>
  one.length === other.length && one.every((task) => placeOfTask(other, task) >= 0);

// Where these tasks of one list stand in its edited version. Those that were removed drop out.
export const followTasks = (indexes, before, after) =>
  indexes
    .map((index) => placeOfTask(after, before[index]))
    .filter((index) => index >= 0)
    .sort((a, b) => a - b);

const REVISABLE = {
  price: ['totalMinor'],
  kind: ['kind'],
  tasks: ['leftOutTasks'],
  materials: ['includesMaterials'],
  window: ['windowStart', 'windowEnd'],
  work: ['workMinutes'],
  note: ['note'],
};

export const revisedParts = (before, after) =>
  Object.keys(REVISABLE).filter((part) =>
    REVISABLE[part].some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field])),
  );
