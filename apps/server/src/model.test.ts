import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from './infra/clock';
import { LUGANO } from './testing/client';
import { Model } from './testing/model';
import { startServer } from './testing/server';

const SEEDS = [1, 2, 3];
const STEPS = 700;
const STEPS_PER_COMPARISON = 70;
const STREET = 'Via Nassa';

const isLive = ({ state }) => ['available', 'reserved', 'active', 'pending', 'accepted'].includes(state);

/** Each has a weight, and returns the server's answer and the model's. Most choose a live thing and one of its people. */
function actionsFor(server, model: Model, users, roll) {
  const any = (list) => list[roll(list.length)];
  const mostly = (list, isLikely) => any(roll(8) > 0 && list.some(isLikely) ? list.filter(isLikely) : list);
  const person = (...likely) => mostly(users, (user) => likely.includes(user));
  const about =
    (list, act, isLikely = isLive) =>
    () =>
      list.length > 0 && act(mostly(list, (thing) => isLikely(thing) && !model.deleted.has(thing.owner)));
  const isIn = (state) => (thing) => thing.state === state;

  const step = (name, who, isLikely) =>
    about(
      model.gifts,
      async (gift) => {
        const user = person(...who.map((role) => gift[role]));
        const path = `/gifts/${gift.id}`;
        const edit = async () =>
          user.patch(path, { version: (await user.get(path)).body.version ?? 0, condition: 'broken' });
        return [
          await (name === 'edit' ? edit() : user.post(`${path}/${name}`)),
          model.step(user, gift, name),
        ];
      },
      isLikely,
    );
  const decide = (name, role, isLikely) =>
    about(
      model.pledges,
      async (pledge) => {
        const user = person(pledge[role]);
        return [await user.post(`/pledges/${pledge.id}/${name}`), model.decide(user, pledge, name)];
      },
      isLikely,
    );
  const manage = (act) =>
    about(model.campaigns, (campaign) => act(person(campaign.owner), campaign, `/campaigns/${campaign.id}`));
  const itemsOf = ({ items }) => items.map(({ id, quantityNeeded }) => ({ id, needed: quantityNeeded }));

  return {
    publish: [
      30,
      async () => {
        const owner = any(users);
        const body = await owner.publish();
        model.gifts.push({ id: body.id, owner, state: 'available', taker: null, collected: false });
        return [{ body }];
      },
    ],
    reserve: [
      60,
      about(
        model.gifts,
        async (gift) => {
          // One keen user meets the limit of five.
          const user = roll(2) ? users[0] : any(users);
          const answer = await user.post(`/gifts/${gift.id}/reserve`);
          if (answer.body.threadId)
            model.threads.push({ id: answer.body.threadId, owner: gift.owner, taker: user });
          return [answer, model.reserve(user, gift)];
        },
        isIn('available'),
      ),
    ],
    cancel: [8, step('cancel', ['owner', 'taker'], isIn('reserved'))],
    collect: [12, step('collect', ['taker'], isIn('reserved'))],
    give: [8, step('give', ['owner'], isIn('reserved'))],
    withdraw: [6, step('withdraw', ['owner'], isLive)],
    edit: [6, step('edit', ['owner'], isLive)],
    send: [
      12,
      about(model.threads, async (thread) => {
        const user = person(thread.owner, thread.taker);
        return [
          await user.post(`/threads/${thread.id}/messages`, { text: 'Hello' }),
          model.send(user, thread),
        ];
      }),
    ],
    launch: [
      9,
      async () => {
        const [owner, durationDays] = [any(users), 7 + roll(4)];
        const items = Array.from({ length: 1 + roll(2) }, () => ({
          name: 'Chair',
          quantityNeeded: 1 + roll(4),
        }));
        const body = await owner.launch({ durationDays, items });
        model.campaigns.push({
          id: body.id,
          owner,
          state: 'active',
          lastDay: model.day + durationDays,
          items: itemsOf(body),
        });
        return [{ body }];
      },
    ],
    retitle: [
      4,
      manage(async (user, campaign, path) => [
        await user.patch(path, { version: (await user.get(path)).body.version ?? 0, title: 'Another title' }),
        model.manage(user, campaign),
      ]),
    ],
    addItem: [
      4,
      manage(async (user, campaign, path) => {
        const answer = await user.post(`${path}/items`, { name: 'Desk', quantityNeeded: 1 });
        return [
          answer,
          model.manage(
            user,
            campaign,
            () => void campaign.items.push({ id: answer.body.items?.at(-1).id, needed: 1 }),
          ),
        ];
      }),
    ],
    reduce: [
      12,
      manage(async (user, campaign, path) => {
        const [item, quantityNeeded] = [any(campaign.items), 1 + roll(3)];
        return [
          await user.patch(`${path}/items/${item.id}`, { quantityNeeded }),
          model.reduce(user, campaign, item, quantityNeeded),
        ];
      }),
    ],
    end: [
      2,
      manage(async (user, campaign, path) => [
        await user.post(`${path}/end`),
        model.manage(user, campaign, () => void model.close(campaign, 'ended')),
      ]),
    ],
    pledge: [
      70,
      about(model.campaigns, async (campaign) => {
        const [user, item, quantity] = [any(users), any(campaign.items), 1 + roll(2)];
        const body = await user.pledge({ id: campaign.id, items: [item] }, quantity);
        return [{ body }, model.pledge(user, campaign, item, quantity, body.id)];
      }),
    ],
    accept: [30, decide('accept', 'owner', isIn('pending'))],
    decline: [5, decide('decline', 'owner', isIn('pending'))],
    receive: [20, decide('receive', 'owner', isIn('accepted'))],
    unpledge: [6, decide('cancel', 'donor', isLive)],
    block: [
      4,
      async () => {
        const [user, other] = [any(users), any(users)];
        return [await user.put(`/blocks/${other.id}`), model.block(user, other)];
      },
    ],
    unblock: [
      20,
      async () => {
        const [user, other] = [any(users), any(users)];
        model.blocks.delete(`${user.id} ${other.id}`);
        return [await user.delete(`/blocks/${other.id}`)];
      },
    ],
    leave: [
      2,
      async () => {
        const [user] = users.splice(roll(users.length), 1);
        users.push(await server.user());
        return [await user.delete('/me'), model.delete(user)];
      },
    ],
    wait: [
      3,
      async () => {
        const days = 1 + roll(4);
        server.wait(days * DAY);
        // Expiry must hold whether or not the chores have run.
        if (roll(2)) await server.runChores().then(server.worker.runJobs);
        const [answer] = await Promise.all(users.map((user) => user.signInAgain()));
        return [answer, model.pass(days)];
      },
    ],
  };
}

async function compare(model: Model, user, thorough: boolean) {
  const idsIn = async (path) => (await user.list(`${path}limit=100`)).map(({ id }) => id).sort();
  const idsOf = (things, state) =>
    things
      .filter((each) => each.state === state && model.sees(user, each))
      .map(({ id }) => id)
      .sort();
  expect(await idsIn(`/gifts?lat=${LUGANO.lat}&lng=${LUGANO.lng}&q=lamp&`)).toEqual(
    idsOf(model.gifts, 'available'),
  );
  expect(await idsIn('/me/reservations?')).toEqual(idsOf(model.heldBy(user), 'reserved'));
  expect(await idsIn('/campaigns?')).toEqual(idsOf(model.campaigns, 'active'));
  const unread = (await user.list('/threads?limit=100')).reduce(
    (sum, { unreadCount }) => sum + unreadCount,
    0,
  );
  expect((await user.get('/me/unread')).body.messages).toBe(unread);
  if (!thorough) return;

  const check = async (path, isVisible, expected) =>
    expect((await user.get(path)).body, path).toMatchObject(isVisible ? expected : { code: 'NOT_FOUND' });
  const gifts = model.gifts.map((gift) =>
    check(`/gifts/${gift.id}`, model.sees(user, gift), {
      state: gift.state,
      reservedBy: [gift.owner, gift.taker].includes(user) ? (gift.taker?.id ?? null) : null,
      location: { street: gift.owner === user || model.heldBy(user).includes(gift) ? STREET : null },
    }),
  );
  const campaigns = model.campaigns.map((campaign) => {
    const isAccepted = model.pledges.some(
      (each) => each.campaign === campaign && each.donor === user && each.state === 'accepted',
    );
    return check(`/campaigns/${campaign.id}`, model.sees(user, campaign), {
      state: campaign.state,
      location: { street: campaign.owner === user || isAccepted ? STREET : null },
      items: campaign.items.map((item) => ({
        quantityNeeded: item.needed,
        quantityReceived: model.total(item, 'received'),
        quantityOpen: model.open(item),
      })),
    });
  });
  const pledges = model.pledges.map(({ id, owner, donor, state }) =>
    check(`/pledges/${id}`, [owner, donor].includes(user), { state }),
  );
  await Promise.all([...gifts, ...campaigns, ...pledges]);
}

test('random actions by five users get the answers and leave the states of a plain model', {
  timeout: 300_000,
}, async () => {
  const reached = new Set<string>();
  for (const seed of SEEDS) {
    const server = await startServer({ RATE_LIMITS: 'off' });
    const [model, users] = [new Model(), await server.users(5)];
    const dice = fc.sample(fc.nat(), { seed, numRuns: STEPS * 12, unbiased: true });
    const roll = (sides) => dice.pop() % sides;
    const actions = actionsFor(server, model, users, roll);
    const names = Object.entries(actions).flatMap(([name, [weight]]) => Array(weight).fill(name));
    for (let step = 1; step <= STEPS; step++) {
      const name = names[roll(names.length)];
      const [answer, refusal] = (await actions[name][1]()) || [];
      expect(answer?.body.code, `seed ${seed}, step ${step}: ${name}`).toBe(refusal);
      if (answer) reached.add(`${name} ${refusal ?? 'ok'}`);
      if (step % STEPS_PER_COMPARISON > 0) continue;
      const chosen = roll(users.length);
      for (const [index, user] of users.entries())
        await compare(model, user, index === chosen || step === STEPS);
    }
    for (const kind of ['gifts', 'campaigns', 'pledges'])
      for (const { state } of model[kind]) reached.add(`${kind} ${state}`);
    for (const { state, taker } of model.gifts)
      if (model.deleted.has(taker)) reached.add(`${state} to a deleted user`);
    for (const name of Object.keys(actions))
      if (seed === SEEDS.at(-1)) expect(reached).toContain(`${name} ok`);
    expect(server.log.filter((line) => line.includes('failed'))).toEqual([]);
    await server.close();
  }
  expect([...reached]).toEqual(
    expect.arrayContaining([
      ...['RESERVATION_LIMIT', 'ALREADY_RESERVED', 'NOT_FOUND'].map((code) => `reserve ${code}`),
      ...['completed', 'expired', 'ended'].map((state) => `campaigns ${state}`),
      ...['received', 'declined', 'cancelled'].map((state) => `pledges ${state}`),
      'accept ONLY_N_NEEDED',
      'reduce VALIDATION',
      'send FORBIDDEN',
      'given to a deleted user',
    ]),
  );
});
