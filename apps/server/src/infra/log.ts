import { type DestinationStream, type Logger, pino } from 'pino';

/** A database error's message can quote what a user sent, so only its kind and its stack frames are kept. */
function describeError(error: Error & { code?: string }): object {
  const frames = error.stack
    ?.split(error.message)
    .at(-1)
    ?.split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, frames };
}

export function createLog(stream?: DestinationStream): Logger {
  return pino({ base: null, serializers: { err: describeError } }, stream);
}
