import { defineTexts } from '../../i18n';

export const useText = defineTexts('badges', {
  withUnread: {
    en: '{{label}}, {{number}} unread',
    it: '{{label}}, da leggere: {{number}}',
    de: '{{label}}, {{number}} ungelesen',
  },
});
