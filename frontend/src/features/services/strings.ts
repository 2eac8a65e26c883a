import { defineStrings } from '../../i18n/translate';

export const servicesStrings = defineStrings('services', {
  en: {
    titles: { services: 'Services', service: 'Service' },
  },
  es: {
    titles: { services: 'Servicios', service: 'Servicio' },
  },
});
