import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { LUGANO } from '../../testing/client';
import { startServer } from '../../testing/server';

test.each([
  ['en', ',', 'Quantity', 'Pending'],
  ['it', ';', 'Quantità', 'In attesa'],
  ['de', ';', 'Anzahl', 'Offen'],
])(
  'the pledges in %s hold no formula, whichever separator opens them',
  async (language, delimiter, quantity, pending) => {
    const server = await startServer();
    const [owner, donor] = [await server.user({ language }), await server.user({ displayName: '=1+1' })];
    const names = ['Stühle, "gute"', '+cmd', '@sum;=2+2,-3'];
    const location = { ...LUGANO, town: 'Lugano' };
    const items = names.map((name) => ({ name, quantityNeeded: 2 }));
    const campaign = (
      await owner.post('/campaigns', { title: 'A room', goal: '', durationDays: 7, location, items })
    ).body;
    for (const { id } of campaign.items)
      await donor.post(`/campaigns/${campaign.id}/pledges`, { campaignItemId: id, quantity: 2 });
    const path = `/campaigns/${campaign.id}/pledges.csv`;
    expect((await donor.get(path)).status).toBe(403);

    const file = Buffer.from(
      await (
        await fetch(server.url + path, { headers: { authorization: `Bearer ${owner.token}` } })
      ).arrayBuffer(),
    );
    expect(file.subarray(0, 3).toString('hex')).toBe('efbbbf');
    const [header, first] = parse(file, { bom: true, delimiter });
    expect([header[2], first]).toEqual([quantity, [names[0], "'=1+1", '2', pending, '2027-01-01']]);
    expect(
      String(file)
        .split(/[,;\n]/)
        .filter((cell) => /^"?[=+@-]/.test(cell)),
    ).toEqual([]);
  },
);
