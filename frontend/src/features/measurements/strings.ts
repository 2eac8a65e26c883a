import { defineStrings } from '../../i18n/translate';

export const measurementsStrings = defineStrings('measurements', {
  en: {
    titles: { measurementForm: 'Add a reading' },
  },
  es: {
    titles: { measurementForm: 'Añadir una medición' },
  },
});
