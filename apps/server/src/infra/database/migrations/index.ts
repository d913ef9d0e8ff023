import type { Migration } from 'kysely';
import { createAccounts } from './0001-accounts';
import { createRequestRecords } from './0002-request-records';
import { createPhotos } from './0003-photos';
import { createChat } from './0004-chat';
import { createGifts } from './0005-gifts';
import { createCampaigns } from './0006-campaigns';
import { addAccountCare } from './0007-account-care';
import { addSafety } from './0008-safety';
import { addNotifications } from './0009-notifications';
import { addHandovers } from './0010-handovers';
import { addMatching } from './0011-matching';
import { indexPledgeStates } from './0012-pledge-states';
import { coverCells } from './0013-covering-cells';

/** A released migration never changes: add a new one. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': { up: createAccounts },
  '0002-request-records': { up: createRequestRecords },
  '0003-photos': { up: createPhotos },
  '0004-chat': { up: createChat },
  '0005-gifts': { up: createGifts },
  '0006-campaigns': { up: createCampaigns },
  '0007-account-care': { up: addAccountCare },
  '0008-safety': { up: addSafety },
  '0009-notifications': { up: addNotifications },
  '0010-handovers': { up: addHandovers },
  '0011-matching': { up: addMatching },
  '0012-pledge-states': { up: indexPledgeStates },
  '0013-covering-cells': { up: coverCells },
};
