import { defineStrings } from '../../i18n/translate';

export const tasksStrings = defineStrings('tasks', {
  en: {
    titles: { tasks: 'Tasks' },
  },
  es: {
    titles: { tasks: 'Tareas' },
  },
});
