import { defineStrings } from '../../i18n/translate';

export const sharedStrings = defineStrings('shared', {
  en: {
    formerMember: 'Former member',
    unsent: 'Not sent yet',
    remind: 'Send reminder',
    summary: 'Care summary',
    gone: 'This is no longer here',
    goneDetail: 'It was removed, or you are no longer in its circle.',
    sync: {
      current: 'Up to date',
      offline: "You're offline",
      unreachable: "Can't reach the server",
      updated: 'Last updated {{age}}',
      unsent_one: '1 entry waiting to be sent',
      unsent_other: '{{count}} entries waiting to be sent',
      notSaved_one: '1 entry was not saved',
      notSaved_other: '{{count}} entries were not saved',
      review: 'Review',
    },
  },
  es: {
    formerMember: 'Antiguo miembro',
    unsent: 'Sin enviar',
    remind: 'Recordatorio',
    summary: 'Resumen',
    gone: 'Esto ya no está aquí',
    goneDetail: 'Se ha eliminado o ya no estás en su círculo.',
    sync: {
      current: 'Al día',
      offline: 'No tienes conexión',
      unreachable: 'El servidor no responde',
      updated: 'Actualizado {{age}}',
      unsent_one: '1 registro pendiente de enviar',
      unsent_other: '{{count}} registros pendientes de enviar',
      notSaved_one: '1 registro no se ha guardado',
      notSaved_other: '{{count}} registros no se han guardado',
      review: 'Revisar',
    },
  },
});
