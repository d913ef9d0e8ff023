import type { Language } from '@free-goods/domain/accounts';

const en = {
  gift: 'Free to collect',
  reserved: 'Reserved for now',
  campaign: 'Can you help?',
  open: 'Open in Free Goods',
  closed: 'This is no longer available.',
  browse: 'See what neighbours are giving away',
  report: 'Report this',
  until: 'Until',
  needed: 'Still needed',
  scan: 'Scan the code to give something',
  poster: 'Printable poster',
  print: 'To print this, choose Print in your browser’s menu.',
};

export type Wording = typeof en;

export const wordings: Record<Language, Wording> = {
  en,
  it: {
    gift: 'In regalo',
    reserved: 'Per ora prenotato',
    campaign: 'Puoi dare una mano?',
    open: 'Apri in Free Goods',
    closed: 'Non è più disponibile.',
    browse: 'Guarda che cosa regalano i vicini',
    report: 'Segnala',
    until: 'Termine:',
    needed: 'Serve ancora',
    scan: 'Inquadra il codice per donare',
    poster: 'Locandina da stampare',
    print: 'Per stamparla, scegli Stampa dal menu del browser.',
  },
  de: {
    gift: 'Zu verschenken',
    reserved: 'Gerade reserviert',
    campaign: 'Kannst du helfen?',
    open: 'In Free Goods öffnen',
    closed: 'Das ist nicht mehr verfügbar.',
    browse: 'Sieh, was in der Nachbarschaft verschenkt wird',
    report: 'Melden',
    until: 'Bis',
    needed: 'Noch gesucht',
    scan: 'Scanne den Code, um etwas zu spenden',
    poster: 'Plakat zum Ausdrucken',
    print: 'Wähl zum Ausdrucken im Menü deines Browsers „Drucken“.',
  },
};
