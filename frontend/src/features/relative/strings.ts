import { defineStrings } from '../../i18n/translate';

export const relativeStrings = defineStrings('relative', {
  en: {
    titles: { relative: 'Relative' },
  },
  es: {
    titles: { relative: 'Familiar' },
  },
});
