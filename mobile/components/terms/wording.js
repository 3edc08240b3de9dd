import { DAY, HOUR, MINUTE } from '@greenstoop/core/durations.js';

export const spanOf = ({ hours }, format) => format.duration(hours * HOUR);

export const fitText = (fit, { t, format }) => t(`terms.fit.${fit.kind}`, { span: spanOf(fit, format) });

export const fitTone = ({ kind }) => (kind === 'inside' ? 'brand' : 'warning');

// Unlike format.duration, it keeps the half of an hour and a half.
export function workText(minutes, { t, format }) {
  const ms = minutes * MINUTE;
  return ms > HOUR && ms < DAY
    ? t('common.units.hours', { count: Math.round((10 * ms) / HOUR) / 10 })
    : format.duration(ms);
}

// Line breaks must not buy a quote more of the screen than its rivals have.
export const oneParagraph = (note) => note.replace(/\s+/g, ' ');

export const taskNames = (indexes, tasks, t) => indexes.map((index) => tasks[index]).join(t('terms.comma'));

// What a total buys, to stand beside it.
export function scopeText({ kind, leftOutTasks, includesMaterials }, { tasks, needsMaterials }, t) {
  if (kind === 'visit') return t('terms.scope.visit');
  if (leftOutTasks.length > 0) {
    return t('terms.scope.part', { done: tasks.length - leftOutTasks.length, asked: tasks.length });
  }
  return t(needsMaterials && !includesMaterials ? 'terms.scope.labour' : 'terms.scope.whole');
}

export const leewayText = (hours, { t, format }) =>
  t([`terms.leeway.${hours}`, 'terms.leeway.other'], { span: format.duration(hours * HOUR) });
