import { defineStrings } from '../../i18n/translate';

export const relativeStrings = defineStrings('relative', {
  en: {
    titles: { relative: 'Relative' },
    tabs: {
      medication: 'Medication',
      measurements: 'Measurements',
      tasks: 'Tasks',
      notes: 'Notes',
    },
    more: 'More options',
    companionship: 'Request hospital companionship',
    services: 'Book a service',
    details: 'Edit details',
  },
  es: {
    titles: { relative: 'Familiar' },
    tabs: {
      medication: 'Medicación',
      measurements: 'Mediciones',
      tasks: 'Tareas',
      notes: 'Notas',
    },
    more: 'Más opciones',
    companionship: 'Pedir acompañamiento en el hospital',
    services: 'Reservar un servicio',
    details: 'Editar sus datos',
  },
});
