import { defineStrings } from '../../i18n/translate';

export const coordinatorStrings = defineStrings('coordinator', {
  en: {
    titles: { coordinator: 'Coordinator' },
  },
  es: {
    titles: { coordinator: 'Coordinación' },
  },
});
