import { type DestinationStream, destination, type Logger, levels, pino } from 'pino';

interface ErrorOutline {
  type: string;
  code: string | undefined;
  frames: string[] | undefined;
}

export type ErrorListener = (fault: {
  what: string;
  error?: ErrorOutline;
  route?: string;
  userId?: string;
}) => void;

/** A database error's message can quote what a user sent, so only its kind and its stack frames are kept. */
function outline(error: Error & { code?: string }): ErrorOutline {
  const frames = error.stack
    ?.split(error.message || '\0')
    .at(-1)
    ?.split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, frames };
}

/** Written in batches, off the main thread. If nobody reads or the disk is full, lines are dropped. */
function standardOutput(): DestinationStream {
  const output = destination({ sync: false, minLength: 8192, maxLength: 16 * 2 ** 20, periodicFlush: 100 });
  return output.on('error', () => undefined);
}

const omit = (): undefined => undefined;

/** `onError` hears of every line at the level of an error or above. */
export function createLog(stream: DestinationStream = standardOutput(), onError?: ErrorListener): Logger {
  return pino(
    {
      base: null,
      // Plugins log URLs and network addresses under the other names.
      serializers: { err: outline, path: omit, url: omit, req: omit, res: omit },
      hooks: {
        logMethod(line, write, level) {
          if (onError && level >= (levels.values.error ?? 0)) {
            const { err, route, userId } = line[0] as { err?: Error; route?: string; userId?: string };
            onError({ what: String(line.at(-1)), error: err && outline(err), route, userId });
          }
          write.apply(this, line);
        },
      },
    },
    stream,
  );
}
