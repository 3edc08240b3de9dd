// A command's options are the fields of its route's schema, so a new field needs no code here.
import { readFile } from 'node:fs/promises';
import { Option } from 'commander';
import { flagOf } from './names.js';
import { fieldOf, placeholderOf, readTyped } from './typed-values.js';

const PAGING_FIELDS = ['cursor', 'limit'];

// Takes an object's JSON Schema.
export const optionsOf = ({ properties = {}, required = [] }) =>
  Object.entries(properties)
    .filter(([name]) => !PAGING_FIELDS.includes(name))
    .map(([name, schema]) => {
      const field = fieldOf(name, schema);
      const isRequired = required.includes(name);
      const description = [field.description, isRequired && '(required)'].filter(Boolean).join(' ');
      const option = new Option(`--${flagOf(name)} <${placeholderOf(field)}>`, description);
      return { field, option: option.makeOptionMandatory(isRequired) };
    });

// The API's input, from what commander has parsed.
export async function inputFrom(desk, options, given) {
  const input = {};
  for (const { field, option } of options) {
    const typed = given[option.attributeName()];
    if (typed === undefined) continue;
    input[field.name] = field.name.endsWith('PhotoId')
      ? (await desk.call('POST /photos', { file: await readFile(typed) })).id
      : readTyped(typed, field, desk.ctx, option.name());
  }
  return input;
}
