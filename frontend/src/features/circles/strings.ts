import { defineStrings } from '../../i18n/translate';

export const circlesStrings = defineStrings('circles', {
  en: {
    titles: {
      circleSetup: 'Your circle',
      circle: 'Circle',
      memberForm: 'Member',
    },
  },
  es: {
    titles: {
      circleSetup: 'Tu círculo',
      circle: 'Círculo',
      memberForm: 'Miembro',
    },
  },
});
