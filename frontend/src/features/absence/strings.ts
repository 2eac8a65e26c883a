import { defineStrings } from '../../i18n/translate';

export const absenceStrings = defineStrings('absence', {
  en: {
    start: {
      title: 'In hospital or away',
      explanation:
        "Pauses all of {{name}}'s doses, tasks, alarms and alerts until they are back home.",
      reason: 'Where',
      date: 'Since',
      time: 'At',
      submit: 'Pause everything',
      done: 'Paused',
    },
    reasons: { hospital: 'In hospital', away: 'Away' },
    since: '{{reason}} since {{when}}',
    paused: 'Doses, tasks and alerts are paused.',
    end: 'Back home',
    endTitle: 'Is {{name}} back home?',
    endMessage: 'Doses, tasks and alerts start again now.',
    companionship: 'Request companionship',
    review: {
      title: 'Review medicines',
      intro:
        'Medicines often change during a stay. Check each one against the latest list from the doctor.',
      keep: 'Continue',
      change: 'Change',
      kept: 'Continues',
      changed: 'Changed',
      finish: 'Done',
    },
  },
  es: {
    start: {
      title: 'En el hospital o fuera',
      explanation:
        'Pone en pausa las tomas, tareas, alarmas y alertas de {{name}} hasta que vuelva a casa.',
      reason: 'Dónde',
      date: 'Desde',
      time: 'A las',
      submit: 'Pausar todo',
      done: 'En pausa',
    },
    reasons: { hospital: 'En el hospital', away: 'Fuera de casa' },
    since: '{{reason}} desde {{when}}',
    paused: 'Las tomas, las tareas y las alertas están en pausa.',
    end: 'Ya está en casa',
    endTitle: '¿{{name}} ya está en casa?',
    endMessage: 'Las tomas, las tareas y las alertas se reanudan ahora.',
    companionship: 'Pedir acompañamiento',
    review: {
      title: 'Revisar la medicación',
      intro:
        'La medicación suele cambiar durante un ingreso. Compara cada medicamento con la última lista del médico.',
      keep: 'Mantener',
      change: 'Cambiar',
      kept: 'Se mantiene',
      changed: 'Cambiado',
      finish: 'Hecho',
    },
  },
});
