import { defineStrings } from '../../i18n/translate';

export const medicationStrings = defineStrings('medication', {
  en: {
    titles: { medicationForm: 'Medicine' },
  },
  es: {
    titles: { medicationForm: 'Medicamento' },
  },
});
