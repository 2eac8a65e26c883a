import { defineStrings } from '../../i18n/translate';

export const inboxStrings = defineStrings('inbox', {
  en: {
    titles: { inbox: 'Inbox' },
  },
  es: {
    titles: { inbox: 'Avisos' },
  },
});
