import { defineStrings } from '../../i18n/translate';

export const remindersStrings = defineStrings('reminders', {
  en: {
    titles: { sendReminder: 'Send reminder' },
  },
  es: {
    titles: { sendReminder: 'Enviar recordatorio' },
  },
});
