import { defineTexts } from '../../i18n';

export const useText = defineTexts('badges', {
  messages: { en: 'Messages', it: 'Messaggi', de: 'Nachrichten' },
  withUnread: {
    en: '{{label}}, {{number}} unread',
    it: '{{label}}, da leggere: {{number}}',
    de: '{{label}}, {{number}} ungelesen',
  },
});
