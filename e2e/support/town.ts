// A town with something on every screen, made through the API.
import { LUGANO, signUp } from '../../apps/server/src/testing/client';
import { drawing } from './drawings';

const residents = {
  member: 'Book corner',
  verein: 'Quartierverein',
  soffitta: 'La soffitta',
  repair: 'Repair café',
  longName: 'Nachbarschaftshilfegenossenschaft Tessin',
  suspended: 'Bargain van',
  newcomer: 'New in town',
};

const LONG_TOWN = 'Sant’Abbondio di Gambarogno sul Lago Maggiore';

/** The drawing, who gives it, the description, the town and the condition. Each lies further out. */
const goods = [
  ['chair', 'soffitta', 'Poltroncina blu, comoda e pulita'],
  ['bicycle', 'repair', 'Red city bike, new brakes'],
  ['plant', 'verein', 'Zimmerpflanze im Tontopf, mag Halbschatten'],
  ['radio', 'repair', 'Kitchen radio. The dial sticks a little', 'Lugano', 'partial'],
  ['bear', 'soffitta', 'Orsetto di peluche, appena lavato', 'Massagno'],
  ['guitar', 'verein', 'Kindergitarre, eine Saite fehlt', 'Massagno', 'partial'],
  ['books', 'member', 'Three cookery books, hardly used'],
  ['pram', 'soffitta', 'Carrozzina con parapioggia', 'Paradiso'],
  ['boots', 'verein', 'Gummistiefel, Größe 31', 'Savosa'],
  ['jacket', 'repair', 'Warm winter jacket, age 8', 'Savosa'],
  [
    'drawers',
    'longName',
    'Massivholzschlafzimmerkommode mit drei Schubladen. Sie steht im dritten Stock ohne Lift, bring also bitte jemanden zum Tragen mit.',
    LONG_TOWN,
    'broken',
  ],
  ['lamp', 'verein', 'Reading lamp with a yellow shade'],
  ['teapot', 'member', 'Red teapot, small chip in the lid', 'Lugano', 'partial'],
  ['pot', 'soffitta', 'Pentola in ghisa da cinque litri'],
];

const causes = [
  [
    'garden',
    'repair',
    8,
    'Un orto per il quartiere',
    'Trasformiamo il cortile in un orto aperto a tutti.',
    { Vasi: 12, Annaffiatoi: 2 },
  ],
  [
    'nursery',
    'verein',
    21,
    'Warm durch den Winter',
    'Für Familien, die neu bei uns angekommen sind.',
    { Kinderjacken: 6, Gummistiefel: 4, Plüschtiere: 5 },
  ],
  [
    'study',
    'member',
    30,
    'A room for homework',
    'We are furnishing a quiet room where children can work after school.',
    { Armchairs: 4, 'Desk lamps': 2, Dictionaries: 3 },
  ],
];

function placeOf(position, town = 'Lugano') {
  const away = 0.003 + 0.0035 * position;
  return {
    lat: LUGANO.lat + away * Math.sin(2.4 * position),
    lng: LUGANO.lng + away * Math.cos(2.4 * position),
    town,
    street: 'Via Nassa',
    houseNumber: '5',
  };
}

/** Posts as someone, and fails loudly where the server refuses. */
async function post(user, path, content?) {
  const { status, body } = await user.post(path, content);
  if (status >= 300) throw new Error(`${path}: ${JSON.stringify(body)}`);
  return body;
}

const mapValues = async (entries, make) =>
  Object.fromEntries(
    await Promise.all(entries.map(async (entry, index) => [entry[0], await make(entry, index)])),
  );

async function launchCampaigns(users) {
  const campaigns = {};
  for (const [cover, owner, durationDays, title, goal, needs] of causes)
    campaigns[cover] = await post(users[owner], '/campaigns', {
      title,
      goal,
      durationDays,
      location: placeOf(0),
      coverPhoto: (await users[owner].upload(await drawing(cover))).body.key,
      items: Object.entries(needs).map(([name, quantityNeeded]) => ({ name, quantityNeeded })),
    });

  async function pledge(donor, cover, item, quantity, ...decisions) {
    const { id, items, ownerId } = campaigns[cover];
    const owner = Object.values(users).find((user) => user.id === ownerId);
    const made = await post(donor, `/campaigns/${id}/pledges`, { campaignItemId: items[item].id, quantity });
    for (const decision of decisions) await post(owner, `/pledges/${made.id}/${decision}`);
    return made.threadId;
  }
  await pledge(users.soffitta, 'garden', 0, 10, 'accept', 'receive');
  await pledge(users.soffitta, 'nursery', 1, 4, 'accept', 'receive');
  await pledge(users.member, 'nursery', 2, 2, 'accept');
  await pledge(users.verein, 'study', 2, 3, 'accept', 'receive');
  await pledge(users.repair, 'study', 1, 1, 'accept');
  return { campaigns, pledgeThread: await pledge(users.longName, 'study', 0, 2) };
}

async function startHandovers({ member, verein, repair, longName }, gifts) {
  const reserve = async (taker, { id }) => (await post(taker, `/gifts/${id}/reserve`)).threadId;
  const say = (user, thread, text) => post(user, `/threads/${thread}/messages`, { text });
  const at = new Date(new Date().setHours(24 + 18, 0, 0, 0)).toISOString();
  await reserve(repair, gifts.pot);

  const asked = await reserve(longName, gifts.teapot);
  await say(longName, asked, 'Guten Tag! Kann ich die Kanne morgen nach der Arbeit abholen?');
  await post(longName, `/threads/${asked}/pickup`, { at });

  const agreed = await reserve(member, gifts.lamp);
  await say(member, agreed, 'Hello! It would be perfect for our reading corner.');
  await say(verein, agreed, 'Lovely. It comes with a spare bulb.');
  const { pickup } = await post(member, `/threads/${agreed}/pickup`, { at });
  await post(verein, `/threads/${agreed}/pickup/accept`, { seq: pickup.seq });
  await say(verein, agreed, 'Ring at the green door.');
  return { asked, agreed };
}

async function moderate({ member, verein, suspended }, gifts) {
  const { id } = await suspended.publish(
    { description: 'Free radio, only 40 francs for delivery' },
    await drawing('radio'),
  );
  await post(member, '/reports', { kind: 'gift', refId: id, reason: 'scam' });
  const [report] = (await member.get('/moderation/reports')).body.items;
  await post(member, `/moderation/reports/${report.id}/decide`, {
    action: 'suspend',
    reason: 'Gifts are free. You asked for a delivery fee.',
  });
  await post(verein, '/reports', {
    kind: 'gift',
    refId: gifts.pram.id,
    reason: 'prohibited',
    note: 'I think this model was recalled.',
  });
}

/** `member` has a part in everything and moderates. `newcomer` has nothing yet. */
export async function fillTown(server, language = 'en') {
  const users = await mapValues(Object.entries(residents), ([, displayName]) =>
    signUp(server.url, { displayName, language }),
  );
  server.sql("update users set role = 'moderator' where id = ?", users.member.id);
  await post(users.member, '/alerts', { ...LUGANO, radiusKm: 10, q: 'bike' });
  const gifts = await mapValues(
    goods,
    async ([name, giver, description, town, condition = 'working'], position) => {
      const input = { description, condition, location: placeOf(position, town) };
      return post(users[giver], '/gifts', await users[giver].giftInput(input, await drawing(name)));
    },
  );
  await moderate(users, gifts);
  const { campaigns, pledgeThread } = await launchCampaigns(users);
  return {
    users,
    gifts,
    campaigns,
    threads: { pledge: pledgeThread, ...(await startHandovers(users, gifts)) },
  };
}
