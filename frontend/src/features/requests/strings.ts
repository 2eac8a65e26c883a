import { defineStrings } from '../../i18n/translate';

export const requestsStrings = defineStrings('requests', {
  en: {
    titles: {
      requestService: 'Request service',
      myRequests: 'My requests',
      request: 'Request',
    },
  },
  es: {
    titles: {
      requestService: 'Solicitar servicio',
      myRequests: 'Mis solicitudes',
      request: 'Solicitud',
    },
  },
});
