import { accountApi } from '@free-goods/domain/accounts';
import { HOUR } from '../../infra/clock';
import { download, type Route, route } from '../../infra/http/routes';
import { type RateLimit, spend } from '../../infra/rate-limits';
import { write } from '../../infra/services';
import { forgetBrowser } from '../accounts';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

const exportLimit: RateLimit = { name: 'exports', count: 10, windowMs: HOUR };

export const dataRightsRoutes: Route[] = [
  download(accountApi.exportMe, async (services, { userId }) => {
    await write(services, (current) => spend(current, exportLimit, userId));
    return {
      name: 'free-goods-export.zip',
      type: 'application/zip',
      content: await exportAccount(services, userId),
    };
  }),
  route(accountApi.deleteMe, async (services, { userId, reply }) => {
    await deleteAccount(services, userId);
    return forgetBrowser(reply);
  }),
];
