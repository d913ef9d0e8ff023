import { vi } from 'vitest';
import { notify } from '../features/notifications';
import { write } from '../infra/services';
import { LUGANO } from './client';
import { startServer } from './server';

/** An Italian speaker's gift, and a German speaker who has yet to reserve it. */
export async function startNeighbours(env = {}) {
  const server = await startServer(env);
  const [giver, taker] = await Promise.all([
    server.user({ displayName: 'Giulia', language: 'it' }),
    server.user({ displayName: 'Jonas', language: 'de' }),
  ]);
  const { id } = await giver.publish();
  return {
    server,
    giver,
    taker,
    id,
    path: `/gifts/${id}`,
    thread: `/threads/gift-${id}`,
    /** Lets time pass with both still signed in, then runs the jobs that are due. */
    async pass(milliseconds: number) {
      await stayFor(server, milliseconds);
      await server.worker.runJobs();
    },
  };
}

/** Moves the clock on, and every sign-in's expiry with it. */
export async function stayFor(server, milliseconds: number) {
  server.wait(milliseconds);
  for (const table of ['sign_ins', 'tokens'])
    await server.services.db
      .updateTable(table)
      .set((eb) => ({ expires_at: eb('expires_at', '+', milliseconds) }))
      .execute();
}

/** A second server on the same database, with a clock of its own. */
export function startTwin({ services: { settings } }, env = {}) {
  return startServer({ DATA_DIR: settings.dataDir, DATABASE_URL: settings.databaseUrl, ...env });
}

/** A campaign of ten days for two chairs, and a way to pledge to it. */
export async function launchCampaign(owner) {
  const { body } = await owner.post('/campaigns', {
    title: 'A room for homework',
    goal: '',
    durationDays: 10,
    location: { ...LUGANO, town: 'Lugano', street: 'Via Nassa' },
    items: [{ name: 'Chair', quantityNeeded: 2 }],
  });
  const path = `/campaigns/${body.id}`;
  const pledge = async (donor, quantity = 1) =>
    (await donor.post(`${path}/pledges`, { campaignItemId: body.items[0].id, quantity })).body;
  return { id: body.id, path, pledge };
}

export function notifyMany(server, user, count: number) {
  return write(server.services, async (current) => {
    for (let index = 0; index < count; index++)
      await notify(current, user.id, { kind: 'free', refId: `${index}` });
  });
}

export async function kindsInInbox(user) {
  return (await user.get('/notifications?limit=100')).body.items.map(({ kind }) => kind).sort();
}

export function jobsLeft(server) {
  return server.services.db.selectFrom('jobs').selectAll().execute();
}

export const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 10 });

/** Runs the due jobs against a service that never answers, and lets their deadline pass. */
export async function runIntoDeadline(server, service) {
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  service.script.push('hang');
  const running = server.worker.runJobs();
  await vi.waitUntil(() => service.script.length === 0, { timeout: 40_000, interval: 10 });
  timeout.mockRestore();
  deadline.abort();
  await running;
}
