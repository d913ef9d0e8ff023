// Records what an earlier commit's own server writes, for upgrade.test.ts: npm run record-release -- COMMIT
import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { LUGANO, signUp } from '../../apps/server/src/testing/client';
import { startServerProcess } from '../../e2e/support/server-process';
import { postgresProgram, startPostgres } from '../support/postgres';

const [commit, postgresPort = '54329'] = process.argv.slice(2);
mkdirSync('.cache', { recursive: true });
const folder = mkdtempSync(resolve('.cache/release-'));
execSync(`git archive ${commit} apps/server packages/domain | tar -x -C ${folder}`);
execSync('mkdir -p node_modules/@free-goods && ln -s ../../packages/domain node_modules/@free-goods/', {
  cwd: folder,
});
await build({
  entryPoints: [join(folder, 'apps/server/src/cli.ts')],
  outfile: join(folder, 'server/cli.mjs'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
});

async function record(env) {
  const dataDir = mkdtempSync(join(folder, 'data-'));
  const server = await startServerProcess(dataDir, env, [process.execPath, join(folder, 'server/cli.mjs')]);
  const giver = await signUp(server.url, { email: 'giver@example.org' });
  const taker = await signUp(server.url, { email: 'taker@example.org' });
  await giver.publish({ description: 'A wooden chair' });
  const { body: lamp } = await taker.post(`/gifts/${(await giver.publish()).id}/reserve`);
  await taker.post(`/threads/${lamp.threadId}/messages`, { text: 'Is Friday good?' });
  const { body: campaign } = await giver.post('/campaigns', {
    title: 'A room for homework',
    goal: '',
    durationDays: 10,
    location: { ...LUGANO, town: 'Lugano' },
    items: [{ name: 'Desk', quantityNeeded: 3 }],
  });
  const pledge = { campaignItemId: campaign.items[0].id, quantity: 2 };
  await giver.post(
    `/pledges/${(await taker.post(`/campaigns/${campaign.id}/pledges`, pledge)).body.id}/accept`,
  );
  await server.stop();
  const names = readdirSync(dataDir, { recursive: true }).filter((name) => /\.(jpg|sqlite)$/.test(name));
  return {
    files: Object.fromEntries(names.map((name) => [name, readFileSync(join(dataDir, name), 'base64')])),
    dump: env.DATABASE_URL && dumpOf(env.DATABASE_URL),
  };
}

function dumpOf(url) {
  const dump = execFileSync(postgresProgram('pg_dump'), ['--no-owner', '--inserts', url]);
  // Without psql's own commands, any client can run it.
  return String(dump).replace(/^\\.*$/gm, '');
}

const postgres = await startPostgres(Number(postgresPort));
try {
  const release = {
    sqlite: await record({}),
    postgres: await record({ DATABASE_URL: await postgres.newDatabase() }),
  };
  writeFileSync(`operations/releases/${commit}.json.gz`, gzipSync(JSON.stringify(release)));
} finally {
  await postgres.remove();
  rmSync(folder, { recursive: true });
}
