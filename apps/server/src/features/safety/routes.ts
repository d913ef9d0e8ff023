import { moderationApi, safetyApi } from '@free-goods/domain/safety';
import { DAY } from '../../infra/clock';
import { writeOnce } from '../../infra/http/idempotency';
import { networkOf } from '../../infra/http/network';
import { command, type Route, route, showNothing } from '../../infra/http/routes';
import { block, listBlocks, unblock } from './blocking';
import { decide, undo } from './decisions';
import { listDecisionsFor, listLog, listOpenReports, listReportPhotos } from './queries';
import { fileNotice, prepareReport } from './reports';

export const safetyRoutes: Route[] = [
  route(safetyApi.report, async (services, { userId, body, request }) => {
    const file = await prepareReport(services, { userId, subject: userId }, body);
    return writeOnce(services, request, JSON.stringify(body), file).then(showNothing);
  }),
  route(safetyApi.notice, (services, { request, body }) =>
    fileNotice(services, networkOf(request), body).then(showNothing),
  ),
  route(safetyApi.myDecisions, ({ db }, { userId, query }) => listDecisionsFor(db, userId, query)),
  route(safetyApi.blocks, ({ db }, { userId, query }) => listBlocks(db, userId, query)),
  command(safetyApi.block, {
    limit: { name: 'blocks', count: 200, windowMs: DAY },
    run: (write, { userId, params }) => block(write, userId, params.userId),
    present: showNothing,
  }),
  command(safetyApi.unblock, {
    run: (write, { userId, params }) => unblock(write, userId, params.userId),
    present: showNothing,
  }),

  route(moderationApi.queue, ({ db }, { userId, query }) => listOpenReports(db, userId, query)),
  route(moderationApi.photos, ({ db }, { userId, params }) => listReportPhotos(db, userId, params.id)),
  route(moderationApi.log, ({ db }, { userId, query }) => listLog(db, userId, query)),
  command(moderationApi.decide, {
    run: (write, { userId, params, body }) => decide(write, userId, params.id, body),
    present: showNothing,
  }),
  command(moderationApi.undo, {
    run: (write, { userId, params, body }) => undo(write, userId, params.id, body.reason),
    present: showNothing,
  }),
];
