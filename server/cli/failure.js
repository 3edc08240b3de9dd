import { StartupError } from '../config.js';
import { outageBehind } from '../db/faults.js';
import { Refusal } from '../refusals.js';
import { flagOf } from './names.js';
import { harmless } from './terminal.js';

// The API names a wrong field, which the operator knows as an option.
function refusalText({ code, message, details }) {
  const field = code === 'invalid_input' && details.field.split('.')[0];
  if (!field) return message;
  return message
    .replace(field, `--${flagOf(field)}`)
    .replace(/Invalid input: .* received undefined$/, 'is required');
}

// What an operator can put right gets a sentence. Anything else is our fault, and keeps its stack.
export function reportFailure(thrown) {
  const error = outageBehind(thrown) ?? thrown;
  const isExpected = error instanceof StartupError || error instanceof Refusal || error.syscall;
  const text = error instanceof Refusal ? refusalText(error) : isExpected ? error.message : error.stack;
  console.error(text.split('\n').map(harmless).join('\n'));
  process.exit(1);
}
