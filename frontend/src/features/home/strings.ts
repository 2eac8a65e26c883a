import { defineStrings } from '../../i18n/translate';

export const homeStrings = defineStrings('home', {
  en: {
    titles: { home: 'Home' },
  },
  es: {
    titles: { home: 'Inicio' },
  },
});
