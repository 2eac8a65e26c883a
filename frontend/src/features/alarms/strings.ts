import { defineStrings } from '../../i18n/translate';

export const alarmsStrings = defineStrings('alarms', {
  en: {
    titles: {},
  },
  es: {
    titles: {},
  },
});
