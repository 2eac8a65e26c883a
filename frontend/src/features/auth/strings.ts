import { defineStrings } from '../../i18n/translate';

export const authStrings = defineStrings('auth', {
  en: {
    titles: { welcome: 'Welcome' },
  },
  es: {
    titles: { welcome: 'Bienvenida' },
  },
});
