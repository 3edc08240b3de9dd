import pino from 'pino';

// Databases, mail servers and gateways quote what they were sent, so their errors are scrubbed.
const PRIVATE_TEXT = [
  /[^\s<>"'()]{1,256}@[^\s<>"'()]{1,256}/g,
  /(?=[\w-]{0,63}\d)[\w-]{15,}|[\w-]{40,}/g,
  /\+?\d(?:[ ()-]{0,2}\d){5,}/g,
];
const MAX_TEXT_LENGTH = 1000;
const MOST_UNWRITTEN_BYTES = 2 ** 20;

export const scrub = (text) =>
  PRIVATE_TEXT.reduce(
    (rest, pattern) => rest.replace(pattern, '[hidden]'),
    String(text).slice(0, MAX_TEXT_LENGTH),
  );

// Only these fields are kept: the others (detail, response, rejected, config) hold whole rows and requests.
const describeError = (error, depth = 0) => ({
  type: error?.name,
  code: error?.code === undefined ? undefined : scrub(error.code),
  message: scrub(error?.message ?? error),
  stack: error?.stack
    ?.replace(error.message, '')
    .match(/^ {4}at .*/gm)
    ?.map((frame) => frame.trim()),
  cause: error?.cause && depth < 2 ? describeError(error.cause, depth + 1) : undefined,
});

// A log on a full disk loses lines, and must not end the server.
const standardError = () =>
  pino.destination({ dest: 2, maxLength: MOST_UNWRITTEN_BYTES }).on('error', () => {});

// JSON lines on standard error, which leaves standard output to a command's answer.
export const createLog = (level, destination = standardError()) =>
  pino(
    {
      level,
      serializers: { err: (error) => describeError(error), req: ({ method }) => ({ method }) },
      hooks: {
        // Without a message of its own, pino would use the error's.
        logMethod([first, message = ''], write) {
          if (typeof first === 'string') write.call(this, first);
          else write.call(this, first, scrub(message));
        },
      },
    },
    destination,
  );
