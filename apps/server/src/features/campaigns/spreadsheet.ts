import type { Language } from '@free-goods/domain/accounts';
import type { PledgeState } from '@free-goods/domain/campaigns';
import { deletedUser } from '@free-goods/domain/notifications';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../infra/database';
import { showOwnUser } from '../accounts';
import { visiblePledges } from './pledge-queries';
import { loadOwnCampaign } from './queries';
import { pledgeView, type Viewer } from './views';

interface Layout {
  /** Excel splits by its locale's list separator, which is a semicolon wherever the comma is the decimal sign. */
  delimiter: string;
  header: string[];
  states: Record<PledgeState, string>;
}

const layouts: Record<Language, Layout> = {
  en: {
    delimiter: ',',
    header: ['Item', 'Donor', 'Quantity', 'State', 'Date'],
    states: {
      pending: 'Pending',
      accepted: 'Accepted',
      received: 'Received',
      declined: 'Declined',
      cancelled: 'Cancelled',
    },
  },
  it: {
    delimiter: ';',
    header: ['Oggetto', 'Chi dona', 'Quantità', 'Stato', 'Data'],
    states: {
      pending: 'In attesa',
      accepted: 'Accettata',
      received: 'Ricevuta',
      declined: 'Rifiutata',
      cancelled: 'Annullata',
    },
  },
  de: {
    delimiter: ';',
    header: ['Gegenstand', 'Gespendet von', 'Anzahl', 'Status', 'Datum'],
    states: {
      pending: 'Offen',
      accepted: 'Angenommen',
      received: 'Erhalten',
      declined: 'Abgelehnt',
      cancelled: 'Storniert',
    },
  },
};

/** Opened with another separator, a cell is cut there, and what follows could start a formula of its own. */
function inert(text: string): string {
  return text.replace(/([,;])([\s"]*[=+@-])/g, "$1'$2");
}

/** In the owner's language. The byte order mark tells Excel that it is UTF-8, and every locale reads an ISO date. */
export async function pledgesAsCsv(db: Db, viewer: Viewer, campaignId: string): Promise<string> {
  await loadOwnCampaign(db, viewer, campaignId);
  const { language } = await showOwnUser(db, viewer.userId);
  const { delimiter, header, states } = layouts[language];
  const pledges = await visiblePledges(db, viewer.userId)
    .where('pledges.campaign_id', '=', campaignId)
    .orderBy('position')
    .orderBy('pledges.created_at')
    .execute();
  const rows = pledges
    .map((row) => pledgeView(row, viewer))
    .map(({ itemName, donor, quantity, state, createdAt }) => [
      inert(itemName),
      inert(donor.displayName || deletedUser[language]),
      quantity,
      states[state],
      createdAt.slice(0, 'yyyy-mm-dd'.length),
    ]);
  return stringify([header, ...rows], {
    delimiter,
    bom: true,
    escape_formulas: true,
    quoted_match: /[,;]/,
    record_delimiter: 'windows',
  });
}
