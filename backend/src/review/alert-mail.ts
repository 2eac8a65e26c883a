import {
  alertHeadline,
  type AlertKind,
  type InboxItem,
  type Locale,
} from '@family-care/domain';
import type { Mail } from '../platform/mailer';

const wording = {
  en: {
    browser: 'See what happened, and who is on it:',
    phone: 'If you have the app on your phone:',
    closing:
      'Family Care is not an emergency service. If someone may be in danger, call them or the emergency number.\nYou can turn these emails off in your profile.',
  },
  es: {
    browser: 'Mira qué ha pasado y quién se encarga:',
    phone: 'Si tienes la app en el móvil:',
    closing:
      'Family Care no es un servicio de emergencias. Si alguien puede estar en peligro, llámale o llama al número de emergencias.\nPuedes desactivar estos correos en tu perfil.',
  },
};

export function alertMail({
  to,
  locale,
  base,
  ...alert
}: {
  to: string;
  locale: Locale;
  base: string;
  kind: AlertKind;
  name: string;
  facts: InboxItem['facts'];
}): Mail {
  const { browser, phone, closing } = wording[locale];
  const subject = alertHeadline(alert)[locale].replace(/\s+/g, ' ');
  const paragraphs = [
    `${subject}.`,
    `${browser}\n${base}/app/inbox`,
    `${phone}\nfamilycare://app/inbox`,
    closing,
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}
