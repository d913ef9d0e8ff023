import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';

/** Node's own. The presets replace them with ones that need native code. */
export const node = runInThisContext('({ fetch, FormData, Blob })');

export const PASSWORD = 'a long password';
export const LUGANO = { lat: 46.0101, lng: 8.96, town: 'Lugano' };

const CLI = join(__dirname, '../../../../dist/server/cli.js');
const PHOTO = readFileSync(join(__dirname, '../../public/icons/icon-192.png'));

async function request(url, token, method, body) {
  const isJson = body !== undefined && !(body instanceof node.FormData);
  const response = await node.fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) throw new Error(`${method} ${url}: ${await response.text()}`);
  return response.json();
}

async function signUp(url, displayName) {
  const email = `${randomUUID()}@example.org`;
  const details = { email, password: PASSWORD, displayName, language: 'en' };
  const { token, user } = await request(`${url}/auth/signup`, undefined, 'POST', details);
  const get = (path) => request(url + path, token, 'GET');
  const post = (path, body) => request(url + path, token, 'POST', body);
  async function upload() {
    const form = new node.FormData();
    form.append('file', new node.Blob([PHOTO]), 'photo');
    return (await post('/photos', form)).key;
  }
  const publish = async (description) =>
    post('/gifts', { photos: [await upload()], description, condition: 'working', location: LUGANO });
  const launch = (title, name) =>
    post('/campaigns', {
      title,
      goal: 'For the pupils of the quarter',
      location: LUGANO,
      durationDays: 30,
      items: [{ name, quantityNeeded: 4 }],
    });
  return { id: user.id, email, get, post, upload, publish, launch };
}

/** Starts the built server on a free port of the loopback address, away from any .env file. */
export async function startServer(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'free-goods-'));
  const env = {
    PORT: '0',
    DATA_DIR: folder,
    RATE_LIMITS: 'off',
    MAP_STYLE_URL: 'http://127.0.0.1/style.json',
    ...settings,
  };
  const child = spawn(process.execPath, [CLI, 'serve'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((found, failed) => {
    child.stdout.on('data', (output) => {
      const [, port] = /ready: http:\/\/localhost:(\d+)/.exec(String(output)) ?? [];
      if (port) found(`http://127.0.0.1:${port}`);
    });
    exited.then(() => failed(new Error('The server did not start. Run `npm run build` first.')), failed);
  });
  return {
    url,
    signUp: (displayName = 'Neighbour') => signUp(url, displayName),
    run: (...words) => String(execFileSync(process.execPath, [CLI, ...words], { cwd: folder, env })),
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
