import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { builtCommand, startServerProcess } from '../../e2e/support/server-process';

export const eventually = (check) => vi.waitFor(check, { timeout: 90_000, interval: 200 });
export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'free-goods-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A server process that ends with the test. */
export async function serve(env, command?) {
  const server = await startServerProcess(env.DATA_DIR, { RATE_LIMITS: 'off', ...env }, command);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export function freeGoods(env, args: string[], [program, ...before] = builtCommand()) {
  return new Promise((resolve) => {
    execFile(program, [...before, ...args], { cwd: env.DATA_DIR, env }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}
