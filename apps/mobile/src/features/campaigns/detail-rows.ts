import { type Campaign, type CampaignItem, type Pledge, pledgeStates } from '@free-goods/domain/campaigns';

/** The pledges that wait for the owner, by the state that they wait in. */
const queues = { toAccept: 'pending', toReceive: 'accepted' } as const;
export type Queue = keyof typeof queues;
export const queueNames = Object.keys(queues) as Queue[];

/** So many of a queue show before it is unfolded, which keeps the items within reach. */
const QUEUE_PREVIEW = 3;

export type DetailRow = { key: string } & (
  | { kind: 'heading'; section: Queue | 'items' | 'myPledges' }
  | { kind: 'pledge'; pledge: Pledge; open?: number; isNested?: boolean }
  | { kind: 'fold'; queue: Queue; total: number }
  | { kind: 'item'; item: CampaignItem; pledges: Pledge[] }
);

export function waitingIn(queue: Queue, pledges: Pledge[]): Pledge[] {
  return pledges.filter(({ state }) => state === queues[queue]);
}

function byState(pledges: Pledge[]): Pledge[] {
  return pledgeStates.flatMap((state) => pledges.filter((pledge) => pledge.state === state));
}

const heading = (section: Queue | 'items' | 'myPledges'): DetailRow => ({
  key: section,
  kind: 'heading',
  section,
});

export function donorRows({ items }: Campaign, pledges: Pledge[]): DetailRow[] {
  const own = byState(pledges).map((pledge): DetailRow => ({ key: pledge.id, kind: 'pledge', pledge }));
  return [
    ...(own.length > 0 ? [heading('myPledges'), ...own] : []),
    heading('items'),
    ...items.map((item): DetailRow => ({ key: item.id, kind: 'item', item, pledges: [] })),
  ];
}

/** What waits comes first, oldest on top. `unfolded` names the queues and the items that show all their pledges. */
export function ownerRows({ items }: Campaign, newestFirst: Pledge[], unfolded: string[]): DetailRow[] {
  const pledges = [...newestFirst].reverse();
  const openOf = new Map(items.map(({ id, quantityOpen }) => [id, quantityOpen]));
  const pledgeRow = (pledge: Pledge, isNested: boolean): DetailRow => ({
    key: isNested ? `nested-${pledge.id}` : pledge.id,
    kind: 'pledge',
    pledge,
    open: openOf.get(pledge.campaignItemId),
    isNested,
  });

  const rows: DetailRow[] = [];
  for (const queue of queueNames) {
    const waiting = waitingIn(queue, pledges);
    const shown = unfolded.includes(queue) ? waiting : waiting.slice(0, QUEUE_PREVIEW);
    if (waiting.length > 0) rows.push(heading(queue), ...shown.map((pledge) => pledgeRow(pledge, false)));
    if (waiting.length > QUEUE_PREVIEW)
      rows.push({ key: `fold-${queue}`, kind: 'fold', queue, total: waiting.length });
  }
  rows.push(heading('items'));
  for (const item of items) {
    const own = pledges.filter(({ campaignItemId }) => campaignItemId === item.id);
    rows.push({ key: item.id, kind: 'item', item, pledges: own });
    if (unfolded.includes(item.id)) rows.push(...byState(own).map((pledge) => pledgeRow(pledge, true)));
  }
  return rows;
}
