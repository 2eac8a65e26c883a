import { defineStrings } from '../../i18n/translate';

export const partStrings = defineStrings('parts', {
  en: {
    inZone: 'In {{zone}} time.',
    elsewhere: '{{time}} in {{zone}} ({{own}} for you)',
    changed: {
      none: 'none',
      line: '{{label}}: now “{{value}}”',
      next: 'What you typed is kept. Check the form and save again.',
    },
  },
  es: {
    inZone: 'En hora de {{zone}}.',
    elsewhere: '{{time}} en {{zone}} ({{own}} para ti)',
    changed: {
      none: 'nada',
      line: '{{label}}: ahora «{{value}}»',
      next: 'Se conserva lo que has escrito. Revisa el formulario y guarda de nuevo.',
    },
  },
});
