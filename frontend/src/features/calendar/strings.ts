import { defineStrings } from '../../i18n/translate';

export const calendarStrings = defineStrings('calendar', {
  en: {
    titles: { calendar: 'Calendar', eventForm: 'Event' },
  },
  es: {
    titles: { calendar: 'Calendario', eventForm: 'Evento' },
  },
});
