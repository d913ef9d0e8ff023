import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Starts the built server on a free port of the loopback address, away from any .env file. */
export async function startServerProcess(
  dataDir: string,
  env: Record<string, string> = {},
): Promise<{ url: string; stop(): Promise<void> }> {
  const child = spawn(process.execPath, [resolve('dist/server/cli.js'), 'serve'], {
    cwd: dataDir,
    env: { PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<string>((found, failed) => {
    child.stdout.on('data', (output) => {
      const [, ready] = /ready: http:\/\/localhost:(\d+)/.exec(String(output)) ?? [];
      if (ready) found(ready);
    });
    exited.then(() => failed(new Error('The server did not start.')), failed);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
