import { z } from 'zod';
import { Refusal } from './refusals.js';

const arabicErrors = z.locales.ar().localeError;

const explain = ({ path }, message) => (path.length ? `${path.join('.').slice(0, 80)}: ${message}` : message);

// Gives the parsed value, or throws a 400 that names the first wrong field and the cause.
export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const [issue] = error.issues;
  const arabic = issue.params?.ar ?? schema.safeParse(value, { error: arabicErrors }).error.issues[0].message;
  throw new Refusal({
    status: 400,
    code: 'invalid_input',
    messages: { en: explain(issue, issue.message), ar: explain(issue, arabic) },
    details: { field: issue.path.join('.') },
  });
}

// The second argument of a zod refinement, in both languages.
export const because = (en, ar) => ({ error: en, params: { ar }, abort: true });
