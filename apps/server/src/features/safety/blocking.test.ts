import { describe, expect, test } from 'vitest';
import { LUGANO } from '../../testing/client';
import { report } from '../../testing/moderation';
import { startHandover } from '../../testing/server';

const AREA = `lat=${LUGANO.lat}&lng=${LUGANO.lng}`;
const unreadInInbox = async (user) => (await user.list('/notifications')).filter(({ read }) => !read).length;
const badges = async (user) => (await user.get('/me/unread')).body;

describe.each(['giver', 'taker'])('where the %s blocks', (who) => {
  async function startBlock() {
    const handover = await startHandover();
    const { giver, taker } = handover;
    const [blocker, blocked] = who === 'giver' ? [giver, taker] : [taker, giver];
    const campaign = await giver.launch();
    const pledge = await taker.pledge(campaign);
    await giver.post(`/pledges/${pledge.id}/accept`);
    const block = () => blocker.put(`/blocks/${blocked.id}`);
    return { ...handover, blocker, blocked, campaign, pledge, block };
  }

  test('what is open between the two ends, and nothing else', async () => {
    const { giver, taker, stranger, path, campaign, pledge, block } = await startBlock();
    const [granted, held] = [await giver.publish(), await stranger.publish()];
    await stranger.post(`/gifts/${granted.id}/reserve`);
    await taker.post(`/gifts/${held.id}/reserve`);
    const third = await stranger.pledge(campaign);
    expect((await block()).status).toBe(200);
    const paths = [
      path,
      `/pledges/${pledge.id}`,
      `/gifts/${granted.id}`,
      `/gifts/${held.id}`,
      `/pledges/${third.id}`,
    ];
    const states = await Promise.all(paths.map(async (each) => (await giver.get(each)).body.state));
    expect(states).toEqual(['available', 'cancelled', 'reserved', 'reserved', 'pending']);
  });

  test('neither sees or reaches the other, until it is undone', async () => {
    const { giver, taker, stranger, blocker, blocked, path, thread, campaign, block } = await startBlock();
    await block();
    const lists = [`/gifts?${AREA}`, `/gifts?${AREA}&q=lamp`, `/gifts/pins?${AREA}`, '/campaigns'];
    const counts = (user) => Promise.all(lists.map(async (list) => (await user.list(list)).length));
    const attempts = async () => [
      (await taker.get(path)).status,
      (await taker.get(`/campaigns/${campaign.id}`)).status,
      (await taker.post(`${path}/reserve`)).status,
      (await taker.pledge(campaign)).code,
      (await taker.post(`${thread}/messages`, { text: 'Hello' })).status,
      (await giver.post(`${thread}/phrases`, { phrase: 'thanks' })).status,
    ];
    const before = await badges(blocker);
    expect([await counts(taker), await counts(stranger)]).toEqual([
      [0, 0, 0, 0],
      [1, 1, 1, 1],
    ]);
    expect(await attempts()).toEqual([404, 404, 404, 'NOT_FOUND', 403, 403]);
    expect(await badges(blocker)).toEqual(before);

    await blocked.delete(`/blocks/${blocker.id}`);
    expect(await blocker.list('/blocks')).toEqual([{ id: blocked.id, displayName: 'Neighbour' }]);
    await blocker.delete(`/blocks/${blocked.id}`);
    expect(await counts(taker)).toEqual([1, 1, 1, 1]);
    expect(await attempts()).toEqual([200, 200, 200, undefined, 200, 200]);
  });

  test('the blocked user reads plain cancellations, and the thread stays readable and reportable', async () => {
    const { blocker, blocked, thread, block } = await startBlock();
    const { body: message } = await blocked.post(`${thread}/messages`, { text: 'Pay me first' });
    await block();
    expect((await blocked.list('/notifications')).map(({ kind }) => kind).sort()).toEqual([
      'cancelled',
      'unpledged',
    ]);
    expect((await blocked.list(`${thread}/messages`)).at(-1).kind).toBe('cancelled');
    expect(await blocked.list('/blocks')).toEqual([]);
    expect((await report(blocker, 'message', message.id)).status).toBe(200);
  });

  test('no badge counts a later notice that the inbox leaves out', async () => {
    const { giver, taker, stranger, campaign, pledge, block } = await startBlock();
    const awaited = `/gifts/${(await giver.publish()).id}`;
    await stranger.post(`${awaited}/reserve`);
    await taker.post(`${awaited}/watch`);
    await giver.post(`/pledges/${pledge.id}/receive`);
    await block();
    await stranger.post(`${awaited}/cancel`);
    await giver.post(`/campaigns/${campaign.id}/end`);
    for (const user of [giver, taker])
      expect((await badges(user)).notifications).toBe(await unreadInInbox(user));
  });
});

test('a block can be sent twice, but not at oneself or at nobody', async () => {
  const { giver, taker } = await startHandover();
  const statuses = [];
  for (const id of [taker.id, taker.id, giver.id, 'nobody'])
    statuses.push((await giver.put(`/blocks/${id}`)).status);
  expect(statuses).toEqual([200, 200, 403, 404]);
});
