import { LUGANO, signUp } from '../../apps/server/src/testing/client';

export async function launch(server, changes = {}, by?) {
  const owner = by ?? (await signUp(server.url, { displayName: 'Owner' }));
  const { body: campaign } = await owner.post('/campaigns', {
    title: 'A room for homework',
    goal: '',
    durationDays: 30,
    location: { ...LUGANO, town: 'Lugano' },
    items: [{ name: 'Chair', quantityNeeded: 4 }],
    ...changes,
  });
  return { owner, campaign, path: `/campaigns/${campaign.id}` };
}

async function pledgeAs(donor, owner, campaign, quantity, decisions, item) {
  const campaignItemId = campaign.items[item].id;
  const { body } = await donor.post(`/campaigns/${campaign.id}/pledges`, { campaignItemId, quantity });
  for (const decision of decisions) await owner.post(`/pledges/${body.id}/${decision}`);
  return body;
}

/** A new donor's pledge, with the owner's decisions on it. */
export async function pledge(server, owner, campaign, quantity, decisions = [], item = 0) {
  const donor = await signUp(server.url, { displayName: 'Donor' });
  return pledgeAs(donor, owner, campaign, quantity, decisions, item);
}

/** 30 items, each with four pending, two accepted, three received and one declined pledge. */
export async function busyCampaign(server, owner) {
  const things = ['Chair', 'Desk lamp', 'Bookshelf', 'Table', 'Pencil case', 'Dictionary'];
  const items = ['blue', 'green', 'red', 'white', 'yellow'].flatMap((room) =>
    things.map((thing) => ({ name: `${thing}, ${room} room`, quantityNeeded: 10 })),
  );
  const { campaign, path } = await launch(server, { items }, owner);
  const donor = await signUp(server.url, { displayName: 'Donor' });
  const fates = [
    ...Array(4).fill([]),
    ...Array(2).fill(['accept']),
    ...Array(3).fill(['accept', 'receive']),
    ['decline'],
  ];
  for (const decisions of fates)
    await Promise.all(items.map((_, item) => pledgeAs(donor, owner, campaign, 1, decisions, item)));
  return path;
}
