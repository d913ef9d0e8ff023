// Whatever must follow a write is a row, stored in that write's transaction. It runs at least once.
import { HOUR, MINUTE, SECOND } from './clock';
import { isAnyOf, type Tables } from './database';
import { newId } from './ids';
import type { Services, Write } from './services';

const JOBS_DUE = 'jobs due';
/** How long a job is left to the server that took it. After a crash, another then takes it. */
const LEASE = 2 * MINUTE;
const FIRST_RETRY = 5 * SECOND;
/** With waits that double up to an hour, about three days. */
const MAX_ATTEMPTS = 80;
const JOBS_AT_ONCE = 8;

export interface Job<Payload = unknown> {
  kind: string;
  batchSize: number;
  /** Never given up, however long it fails. */
  isVital?: boolean;
  /** Returns the payloads to try again later. If it throws, that is all of them. */
  run(services: Services, payloads: Payload[]): Promise<Payload[]>;
}

/** A job whose payloads succeed or fail each on their own. */
export function job<Payload>(
  kind: string,
  runOne: (services: Services, payload: Payload) => Promise<void>,
): Job<Payload> {
  return {
    kind,
    batchSize: JOBS_AT_ONCE,
    async run(services, payloads) {
      const failed: Payload[] = [];
      await Promise.all(
        payloads.map((payload) =>
          runOne(services, payload).catch((err: unknown) => {
            services.log.warn({ err, job: kind }, 'job failed');
            failed.push(payload);
          }),
        ),
      );
      return failed;
    },
  };
}

interface Options {
  /** Deleting this user drops the job. */
  userId?: string;
  runAt?: number;
  /** Jobs of one kind and key that wait at the same time run as one. */
  key?: string;
}

export async function enqueue<Payload extends object>(
  { db, now, signal }: Write,
  { kind }: Job<Payload>,
  payload: Payload,
  { userId, runAt = now, key = newId() }: Options = {},
): Promise<void> {
  await db
    .insertInto('jobs')
    .values({
      id: `${kind} ${key}`,
      kind,
      user_id: userId,
      payload: JSON.stringify(payload),
      run_at: runAt,
      attempts: 0,
    })
    // If that job is running, it may miss this write. With no attempt on record, it is kept for another run.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ attempts: 0 }))
    .execute();
  if (runAt <= now) signal(JOBS_DUE);
}

function claim({ db, clock }: Services, { kind, batchSize }: Job): Promise<Tables['jobs'][]> {
  const now = clock.now();
  const due = db.selectFrom('jobs').select('id').where('run_at', '<=', now).where('kind', '=', kind);
  return (
    db
      .updateTable('jobs')
      .set((eb) => ({ run_at: now + LEASE, attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', due.orderBy('run_at').limit(batchSize))
      // Checked again under the row's lock, since another server may have chosen the same rows.
      .where('run_at', '<=', now)
      .returningAll()
      .execute()
  );
}

/** Runs every job of one kind that is due. Once told to stop, it finishes the batch in hand. */
export async function runDue(services: Services, kind: Job, stopping?: AbortSignal): Promise<void> {
  const { db, clock, log } = services;
  while (!stopping?.aborted) {
    const rows = await claim(services, kind);
    if (rows.length === 0) return;
    const payloads = rows.map((row): unknown => JSON.parse(row.payload));
    const failed = await kind.run(services, payloads).catch((err: unknown) => {
      log.warn({ err, job: kind.kind }, 'job failed');
      return payloads;
    });
    const finished: string[] = [];
    for (const [index, { id, attempts }] of rows.entries()) {
      if (!failed.includes(payloads[index])) finished.push(id);
      else if (attempts >= MAX_ATTEMPTS && !kind.isVital) {
        log.error({ job: kind.kind }, 'gave a job up');
        finished.push(id);
      } else {
        const wait = Math.min(HOUR, FIRST_RETRY * 2 ** (attempts - 1));
        await db
          .updateTable('jobs')
          .set({ run_at: clock.now() + wait })
          .where('id', '=', id)
          .execute();
      }
    }
    await db
      .deleteFrom('jobs')
      .where(isAnyOf(db, 'id', finished))
      .where('attempts', '>', 0)
      .execute();
  }
}

export interface Worker {
  /** Runs what is due now, and waits for it. */
  runJobs(): Promise<void>;
  /** From now on, runs jobs as they fall due. */
  start(): void;
  /** Waits for the jobs under way, and leaves the rest to the next start. */
  stop(): Promise<void>;
}

/** Each kind has its own lane, so that a mail server that hangs holds up no push. */
export function createWorker(services: Services, jobs: Job[]): Worker {
  const { db, clock, log, signals } = services;
  const lanes = new Map<string, Promise<void>>();
  const warn = (err: unknown): void => log.warn({ err }, 'could not read the outbox');
  const stopping = new AbortController();
  let looking: Promise<void> | undefined;
  let stopWaking = (): void => undefined;

  async function openLanes(): Promise<void> {
    if (stopping.signal.aborted) return;
    const due = await db
      .selectFrom('jobs')
      .select('kind')
      .distinct()
      .where('run_at', '<=', clock.now())
      .execute();
    for (const kind of jobs) {
      if (lanes.has(kind.kind) || !due.some((row) => row.kind === kind.kind)) continue;
      lanes.set(
        kind.kind,
        runDue(services, kind, stopping.signal)
          .catch(warn)
          .finally(() => lanes.delete(kind.kind)),
      );
    }
  }

  function wake(): void {
    looking ??= openLanes()
      .catch(warn)
      .finally(() => {
        looking = undefined;
      });
  }

  return {
    async runJobs() {
      // A job can leave another behind.
      for (await openLanes(); lanes.size > 0; await openLanes()) await Promise.all(lanes.values());
    },
    start() {
      const timer = setInterval(wake, SECOND);
      const stopListening = signals.listen(JOBS_DUE, wake);
      stopWaking = () => {
        clearInterval(timer);
        stopListening();
      };
    },
    async stop() {
      stopping.abort();
      stopWaking();
      await looking;
      await Promise.all(lanes.values());
    },
  };
}
