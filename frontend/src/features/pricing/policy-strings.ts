import { defineStrings } from '../../i18n/translate';

export const policyStrings = defineStrings('policy', {
  en: {
    title: 'Insurance policy',
    number: 'Policy number',
    numberHint:
      'It is on your insurance card. A coordinator checks it; until then you see standard prices.',
    add: 'Add policy number',
    change: 'Change policy number',
    send: 'Send for checking',
    sent: 'Sent. We will tell you once it is checked.',
    remove: 'Remove policy number',
    removeTitle: 'Remove your policy number?',
    removeMessage:
      'New requests will have the standard price. Those already made keep theirs.',
    signUp: 'Create account',
    applies: {
      guest: 'Standard prices apply',
      none: 'Standard prices apply',
      pending: 'We are checking your policy',
      refused: 'We could not verify your policy',
      verified: 'Customer prices apply',
    },
    why: {
      guest:
        'Anyone can book. Customers of the insurer pay less: give your policy number when you sign up.',
      none: 'Customers of the insurer pay less.',
      pending:
        'Standard prices apply until then. Once it is verified, visits still ahead drop to the customer price.',
      refused: 'Standard prices apply. The reason given: {{reason}}',
      verified: 'Your policy is verified.',
    },
  },
  es: {
    title: 'Póliza de seguro',
    number: 'Número de póliza',
    numberHint:
      'Está en tu tarjeta del seguro. Coordinación lo comprueba; hasta entonces ves los precios estándar.',
    add: 'Añadir número de póliza',
    change: 'Cambiar número de póliza',
    send: 'Enviar para comprobar',
    sent: 'Enviado. Te avisaremos cuando esté comprobado.',
    remove: 'Quitar número de póliza',
    removeTitle: '¿Quitar tu número de póliza?',
    removeMessage:
      'Las nuevas solicitudes tendrán el precio estándar. Las ya hechas conservan el suyo.',
    signUp: 'Crear cuenta',
    applies: {
      guest: 'Se aplican los precios estándar',
      none: 'Se aplican los precios estándar',
      pending: 'Estamos comprobando tu póliza',
      refused: 'No hemos podido verificar tu póliza',
      verified: 'Se aplican los precios de cliente',
    },
    why: {
      guest:
        'Cualquiera puede reservar. Los clientes de la aseguradora pagan menos: indica tu póliza al registrarte.',
      none: 'Los clientes de la aseguradora pagan menos.',
      pending:
        'Mientras tanto se aplican los precios estándar. Cuando esté verificada, las visitas futuras bajarán al precio de cliente.',
      refused: 'Se aplican los precios estándar. Motivo: {{reason}}',
      verified: 'Tu póliza está verificada.',
    },
  },
});
