import {
  type Campaign,
  campaignApi,
  type Pledge,
  pledgeActions,
  pledgeApi,
} from '@free-goods/domain/campaigns';
import { DAY } from '../../infra/clock';
import type { Caller } from '../../infra/http/callers';
import { command, download, type Route, route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { addItem, editCampaign, endCampaign, launchCampaign, reduceItem } from './commands';
import { listMatches, listNeedsMet } from './matches';
import { decidePledge, makePledge } from './pledge-commands';
import { listPledges, loadPledge } from './pledge-queries';
import { listActive, listOwnCampaigns, showCampaign } from './queries';
import { pledgesAsCsv } from './spreadsheet';
import { pledgeView, type Viewer } from './views';

const viewer = ({ clock }: Services, { userId }: Caller): Viewer => ({ userId, now: clock.now() });

function present(services: Services, caller: Caller, id: string): Promise<Campaign> {
  return showCampaign(services.db, viewer(services, caller), id);
}

async function presentPledge(services: Services, caller: Caller, id: string): Promise<Pledge> {
  return pledgeView(await loadPledge(services.db, caller.userId, id), viewer(services, caller));
}

export const campaignRoutes: Route[] = [
  route(campaignApi.list, (services, call) => listActive(services.lists, viewer(services, call), call.query)),
  route(campaignApi.mine, (services, call) =>
    listOwnCampaigns(services.db, viewer(services, call), call.query),
  ),
  route(campaignApi.read, (services, call) => present(services, call, call.params.id)),
  route(campaignApi.needs, (services, call) =>
    listNeedsMet(services.lists, viewer(services, call), call.query),
  ),
  route(campaignApi.matches, (services, call) =>
    listMatches(services.lists, viewer(services, call), call.params.id, call.query),
  ),
  command(campaignApi.launch, {
    limit: { name: 'campaigns', count: 20, windowMs: DAY },
    run: (write, { userId, body }) => launchCampaign(write, userId, body),
    present,
  }),
  command(campaignApi.edit, {
    run: (write, { userId, params, body }) => editCampaign(write, userId, params.id, body),
    present,
  }),
  command(campaignApi.addItem, {
    run: (write, { userId, params, body }) => addItem(write, userId, params.id, body),
    present,
  }),
  command(campaignApi.reduceItem, {
    run: (write, { userId, params, body }) =>
      reduceItem(write, userId, params.id, params.itemId, body.quantityNeeded),
    present,
  }),
  command(campaignApi.end, {
    run: (write, { userId, params }) => endCampaign(write, userId, params.id),
    present,
  }),

  route(pledgeApi.ofCampaign, (services, call) =>
    listPledges(services.db, viewer(services, call), call.query, call.params.id),
  ),
  route(pledgeApi.mine, (services, call) => listPledges(services.db, viewer(services, call), call.query)),
  route(pledgeApi.read, (services, call) => presentPledge(services, call, call.params.id)),
  download(pledgeApi.spreadsheet, async (services, call) => ({
    name: 'pledges.csv',
    type: 'text/csv; charset=utf-8',
    content: await pledgesAsCsv(services.lists, viewer(services, call), call.params.id),
  })),
  command(pledgeApi.make, {
    limit: { name: 'pledges', count: 200, windowMs: DAY },
    run: (write, { userId, params, body }) =>
      makePledge(write, userId, params.id, body.campaignItemId, body.quantity),
    present: presentPledge,
  }),
  ...pledgeActions.map((action) =>
    command(pledgeApi[action], {
      run: (write, { userId, params }) => decidePledge(write, userId, params.id, action),
      present: presentPledge,
    }),
  ),
];
