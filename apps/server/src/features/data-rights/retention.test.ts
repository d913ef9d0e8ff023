import { expect, test } from 'vitest';
import { DAY } from '../../infra/clock';
import { report } from '../../testing/moderation';
import { startHandover, startServer } from '../../testing/server';
import { retentionDays } from './retention';

test('each kind of data is there the day before its period ends, and gone the day after', async () => {
  const { server, giver, taker, path, thread, gift } = await startHandover();
  const { db, clock } = server.services;
  const start = clock.now();
  const moderator = await server.moderator();
  const waiting = await giver.publish();
  const campaign = await giver.launch({ durationDays: 7 });
  await taker.pledge(campaign);
  await taker.post(`${thread}/messages`, { text: 'At six?' });
  await giver.post(`${path}/give`);
  await report(taker, 'user', giver.id);
  await moderator.decide(giver.id, 'dismiss');

  const has = async (query) => (await query.selectAll().execute()).length > 0;
  const answers = async (address) => (await giver.get(address)).status === 200;
  const { notifications, reports, closedItems, messages, decisions } = retentionDays;
  const kinds = [
    [
      'notifications',
      notifications,
      () => has(db.selectFrom('notifications').where('created_at', '=', start)),
    ],
    ['reports', reports, () => has(db.selectFrom('reports'))],
    ['a given gift', closedItems, () => answers(path)],
    ['a campaign', closedItems + 7, () => answers(`/campaigns/${campaign.id}`)],
    ['messages', messages, () => has(db.selectFrom('messages').where('text', '=', 'At six?'))],
    ['decisions', decisions, () => has(db.selectFrom('decisions'))],
  ] as const;

  await server.runChores();
  for (const day of new Set(kinds.flatMap(([, days]) => [days - 1, days]).sort((a, b) => a - b))) {
    server.wait(start + day * DAY - clock.now());
    await server.worker.runJobs();
    await server.runChores();
    await giver.signInAgain();
    for (const [name, days, isThere] of kinds)
      expect(await isThere(), `${name} on day ${day}`).toBe(day < days);
  }
  expect(await answers(`/photos/${gift.photos[0]}`)).toBe(false);
  expect([await answers(`/gifts/${waiting.id}`), await answers(`/photos/${waiting.photos[0]}`)]).toEqual([
    true,
    true,
  ]);
  expect((await giver.get(thread)).body.subject).toEqual({ title: '', photo: null });
  expect(server.log.filter((line) => line.includes('failed'))).toEqual([]);
});

test.each([
  ['en', ['Notifications', 'Reports', 'gifts', 'Messages', 'decisions']],
  ['it', ['Notifiche', 'Segnalazioni', 'Regali', 'Messaggi', 'decisioni']],
  ['de', ['Mitteilungen', 'Meldungen', 'Geschenke', 'Nachrichten', 'Entscheidungen']],
])("the privacy notice in %s states the code's periods", async (language, words) => {
  const { nobody } = await startServer();
  const { privacy } = (await nobody.get(`/share/legal?language=${language}`)).body;
  const stated = words.map((word) => Number(new RegExp(`^- .*${word}.*: (\\d+) `, 'm').exec(privacy)?.[1]));
  expect(stated).toEqual(Object.values(retentionDays));
});
