// Every screen and its states. The screenshots and the accessibility test both go through this table.
import type { drawing } from './drawings';

export interface Scene {
  /** A `:name` in it is one of the town's gifts, campaigns or threads. */
  address: string;
  /** Who looks. The default is `member`. */
  as?: 'visitor' | 'newcomer' | 'suspended';
  /** What is pressed in turn, each by the start of its name in English, German and Italian. */
  taps?: string[];
  /** Typed into the first field. */
  typed?: string;
  photos?: Parameters<typeof drawing>[0][];
  /** How the server answers the screen's own requests. */
  server?: 'loading' | 'error' | 'offline' | 'garbled';
  unlocated?: boolean;
}

const MAP = 'Map|Karte|Mappa';

export const screens: Record<string, Scene> = {
  welcome: { address: '/app/welcome', as: 'visitor' },
  'welcome-invalid': {
    address: '/app/welcome',
    as: 'visitor',
    taps: ['Create account|Konto erstellen|Crea account', 'Create account|Konto erstellen|Crea account'],
  },
  forgot: { address: '/app/forgot', as: 'visitor' },
  reset: { address: '/app/reset', as: 'visitor' },
  confirm: { address: '/app/confirm', as: 'visitor' },
  'confirm-expired': {
    address: '/app/confirm#token=old',
    as: 'visitor',
    taps: ['Confirm|Adresse best|Conferma'],
  },
  unsubscribe: { address: '/app/unsubscribe', as: 'visitor' },
  rules: { address: '/app/rules', as: 'visitor' },
  notice: { address: '/app/notice', as: 'visitor' },
  'shared-gift': { address: '/share/gifts/:chair', as: 'visitor' },
  'shared-campaign': { address: '/share/campaigns/:study', as: 'visitor' },
  'shared-poster': { address: '/share/campaigns/:study/poster', as: 'visitor' },
  'shared-gone': { address: '/share/gifts/gone', as: 'visitor' },

  home: { address: '/app/' },
  'home-search': { address: '/app/', typed: 'Fahrrad' },
  'home-no-match': { address: '/app/', typed: 'piano' },
  'home-place': { address: '/app/', taps: ['Near me|In der Nähe|Vicino a me'] },
  'home-radius': { address: '/app/', taps: ['10.km'] },
  'home-map': { address: '/app/', taps: [MAP] },
  'home-pin': { address: '/app/', taps: [MAP, 'Gifts here|Geschenke hier|Regali qui'] },
  'home-unlocated': { address: '/app/', unlocated: true },
  gift: { address: '/app/gifts/:chair' },
  'gift-long': { address: '/app/gifts/:drawers' },
  'gift-held': { address: '/app/gifts/:lamp' },
  'gift-taken': { address: '/app/gifts/:pot' },
  'gift-own': { address: '/app/gifts/:teapot' },
  'gift-gone': { address: '/app/gifts/gone' },
  'gift-withdraw': { address: '/app/gifts/:books', taps: ['Withdraw|Zurückziehen|Togli'] },
  'gift-photo': { address: '/app/gifts/:chair', taps: ['Enlarge|Foto 1|Ingrandisci'] },
  'gift-share': { address: '/app/gifts/:chair', taps: ['Share|Teilen|Condividi'] },
  'gift-report': { address: '/app/gifts/:chair', taps: ['Report|Geschenk melden|Segnala'] },
  'gift-block': {
    address: '/app/gifts/:drawers',
    taps: ['Report|Geschenk melden|Segnala', 'Block|.* blockieren|Blocca'],
  },
  give: { address: '/app/give' },
  'give-invalid': { address: '/app/give', taps: ['Publish|Veröffentlichen|Pubblica'] },
  'give-filled': {
    address: '/app/give',
    photos: ['jacket', 'boots'],
    typed: 'Warm jacket for a child, and wellies',
  },
  'gift-edit': { address: '/app/gifts/:books/edit' },

  campaigns: { address: '/app/campaigns' },
  'campaigns-empty': { address: '/app/campaigns', typed: 'piano' },
  campaign: { address: '/app/campaigns/:nursery' },
  'campaign-own': { address: '/app/campaigns/:study' },
  'campaign-new': { address: '/app/campaigns/new' },
  'campaign-paste': { address: '/app/campaigns/new', taps: ['Paste|Liste einfügen|Incolla'] },
  'campaign-donate': { address: '/app/campaigns/:garden', taps: ['Donate|Spenden|Dona'] },
  'campaign-edit': { address: '/app/campaigns/:study/edit' },
  matches: { address: '/app/campaigns/:study/matches' },

  messages: { address: '/app/messages' },
  thread: { address: '/app/messages/:agreed' },
  'thread-asked': { address: '/app/messages/:asked' },
  'thread-pledge': { address: '/app/messages/:pledge' },
  'thread-pickup': { address: '/app/messages/:agreed', taps: ['Another time|Andere Zeit|Altro orario'] },
  notifications: { address: '/app/notifications' },
  profile: { address: '/app/profile' },
  'profile-password': { address: '/app/profile', taps: ['Change password|Passwort ändern|Cambia password'] },
  'profile-delete': { address: '/app/profile', taps: ['Delete account|Konto löschen|Elimina account'] },
  decisions: { address: '/app/decisions' },
  moderation: { address: '/app/moderation' },
  'moderation-decide': { address: '/app/moderation', taps: ['Suspend|Sperren|Sospendi'] },
  'moderation-log': { address: '/app/moderation', taps: ['Log|Protokoll|Registro'] },
  crash: { address: '/app/campaigns', server: 'garbled' },

  'messages-empty': { address: '/app/messages', as: 'newcomer' },
  'notifications-empty': { address: '/app/notifications', as: 'newcomer' },
  'profile-empty': { address: '/app/profile', as: 'newcomer' },
  'decisions-empty': { address: '/app/decisions', as: 'newcomer' },
  suspended: { address: '/app/suspended', as: 'suspended' },
};

const fetching =
  'home gift campaigns campaign matches messages thread notifications profile decisions moderation'.split(
    ' ',
  );

/** The screens that fetch, while they wait, when the server fails, and when it is gone. */
export function troubles(names = fetching): Record<string, Scene> {
  return Object.fromEntries(
    names.flatMap((name) =>
      ['loading', 'error', 'offline'].map((server) => [`${name}-${server}`, { ...screens[name], server }]),
    ),
  );
}
