import { defineStrings } from '../../i18n/translate';

export const notesStrings = defineStrings('notes', {
  en: {
    titles: { notes: 'Notes' },
  },
  es: {
    titles: { notes: 'Notas' },
  },
});
