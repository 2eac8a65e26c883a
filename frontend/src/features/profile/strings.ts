import { defineStrings } from '../../i18n/translate';

export const profileStrings = defineStrings('profile', {
  en: {
    titles: { profile: 'Profile', notSaved: 'Not saved' },
  },
  es: {
    titles: { profile: 'Perfil', notSaved: 'Sin guardar' },
  },
});
