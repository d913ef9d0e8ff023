import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export interface ServerProcess {
  url: string;
  /** The last of what it has printed. */
  output(): string;
  /** Resolves with the exit code, which is null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const KEPT_CHARACTERS = 100_000;

export const builtCommand = (): string[] => [process.execPath, resolve('dist/server/cli.js')];

/** Starts the built server on a free port of the loopback address, away from any .env file. */
export async function startServerProcess(
  dataDir: string,
  env: Record<string, string> = {},
  [program = '', ...args] = builtCommand(),
): Promise<ServerProcess> {
  const child = spawn(program, [...args, 'serve'], {
    cwd: dataDir,
    env: { PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  let output = '';
  child.stdout.setEncoding('utf8').on('data', (text: string) => {
    output += text;
    if (output.length > 2 * KEPT_CHARACTERS) output = output.slice(-KEPT_CHARACTERS);
  });
  const port = await new Promise<string>((found, failed) => {
    child.stdout.on('data', function look() {
      const [, ready] = /ready: http:\/\/localhost:(\d+)/.exec(output) ?? [];
      if (!ready) return;
      child.stdout.off('data', look);
      found(ready);
    });
    exited.then(() => failed(new Error('The server did not start.')), failed);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
