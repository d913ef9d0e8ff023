import { accountApi } from '@free-goods/domain/accounts';
import { type Route, route } from '../../infra/http/routes';
import { forgetBrowser } from '../accounts';
import { deleteAccount } from './deletion';

export const dataRightsRoutes: Route[] = [
  route(accountApi.deleteMe, async (services, { userId, reply }) => {
    await deleteAccount(services, userId);
    return forgetBrowser(reply);
  }),
];
