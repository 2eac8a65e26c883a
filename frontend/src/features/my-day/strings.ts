import { defineStrings } from '../../i18n/translate';

export const myDayStrings = defineStrings('myDay', {
  en: {
    titles: { myDay: 'My day' },
  },
  es: {
    titles: { myDay: 'Mi día' },
  },
});
