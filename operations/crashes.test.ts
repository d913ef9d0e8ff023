import { expect, test, vi } from 'vitest';
import { EMBEDDED, SHARED, useBackends } from './support/backends';
import { prepareLoad } from './support/load';
import { freePorts, serve } from './support/processes';

const backends = useBackends();

test.each([EMBEDDED, SHARED])(
  'twenty kills during writes lose nothing that was acknowledged: %s',
  async (kind) => {
    const env = { ...(await backends.empty(kind)), PORT: String((await freePorts(1))[0]) };
    let server = await serve(env);
    const load = await prepareLoad(server.url);
    const stop = load.start();
    const { messages } = load.acknowledged;
    for (let round = 0; round < 20; round++) {
      const goal = messages.length + 1 + (round % 4);
      await vi.waitUntil(() => messages.length >= goal, { timeout: 60_000, interval: 5 + round });
      expect(await server.stop('SIGKILL')).toBeNull();
      server = await serve(env);
    }
    await stop();
    await load.verify(server.url);
    expect(load.refusals).toEqual([]);
  },
);
