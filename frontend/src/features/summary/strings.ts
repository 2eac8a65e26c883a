import { defineStrings } from '../../i18n/translate';

export const summaryStrings = defineStrings('summary', {
  en: {
    titles: { careSummary: 'Care summary' },
  },
  es: {
    titles: { careSummary: 'Resumen de cuidados' },
  },
});
