import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect } from 'vitest';
import { newId } from '../../apps/server/src/infra/ids';
import { eventually, freePorts } from './processes';

const [accessKeyId, secretAccessKey] = ['tests', 'a secret for tests'];
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** SeaweedFS on loopback, which checks signatures. `weed` must be on the PATH, or named in WEED. */
export async function startS3() {
  const folder = mkdtempSync(join(tmpdir(), 'free-goods-s3-'));
  const ports = await freePorts(PORT_FLAGS.length);
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const args = [
    ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=200', '-s3', '-s3.port.iceberg=0', '-s3.config=s3.json'],
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  const put = async (path, body?) =>
    (await client.fetch(`${endpoint}/${path}`, { method: 'PUT', body, signal: AbortSignal.timeout(5000) }))
      .status;
  let stop: () => Promise<unknown>;

  async function start() {
    const child = spawn(process.env.WEED ?? 'weed', args, { cwd: folder, stdio: 'ignore' });
    await once(child, 'spawn');
    const exited = once(child, 'exit');
    stop = () => {
      child.kill('SIGKILL');
      return exited;
    };
    await eventually(async () => {
      await put('ready');
      expect(await put('ready/probe', 'probe')).toBe(200);
    });
  }

  await start();
  return {
    start,
    crash: () => stop(),
    async newBucket() {
      const name = `photos-${newId()}`;
      expect(await put(name)).toBe(200);
      return {
        S3_URL: `${endpoint}/${name}`,
        S3_ACCESS_KEY_ID: accessKeyId,
        S3_SECRET_ACCESS_KEY: secretAccessKey,
      };
    },
    remove: () => stop().finally(() => rmSync(folder, { recursive: true })),
  };
}
