import type { z } from 'zod';
import { Refusal } from './refusal';
import type { Locale, Wording } from './wording';

type Issue = z.core.$ZodRawIssue | z.core.$ZodIssue;

const required = { en: 'This is required.', es: 'Este dato es obligatorio.' };
const notValid = { en: 'This is not valid.', es: 'Este dato no es válido.' };

const formats: Record<string, Wording> = {
  email: {
    en: 'Enter an email address, like ana@example.com.',
    es: 'Escribe un correo electrónico, como ana@example.com.',
  },
  date: { en: 'Enter a real date.', es: 'Escribe una fecha real.' },
  datetime: {
    en: 'Enter a real date and time, with its time zone.',
    es: 'Escribe una fecha y hora reales, con su zona horaria.',
  },
};

/** The options that give a zod refinement its own words. */
export function because(text: Wording): { params: { text: Wording } } {
  return { params: { text } };
}

function tooSmall(origin: string, least: number | bigint): Wording {
  if (origin === 'string' && least === 1) return required;
  if (origin === 'string') {
    return {
      en: `Use at least ${least} characters.`,
      es: `Usa al menos ${least} caracteres.`,
    };
  }
  return origin === 'array'
    ? { en: `Choose at least ${least}.`, es: `Elige al menos ${least}.` }
    : { en: `Must be ${least} or more.`, es: `Debe ser ${least} o más.` };
}

function tooBig(origin: string, most: number | bigint): Wording {
  return origin === 'string'
    ? {
        en: `Use at most ${most} characters.`,
        es: `Usa como máximo ${most} caracteres.`,
      }
    : { en: `The most allowed is ${most}.`, es: `El máximo es ${most}.` };
}

function wordingOf(issue: Issue): Wording {
  switch (issue.code) {
    case 'custom':
      return issue.params?.text ?? notValid;
    case 'too_small':
      return tooSmall(issue.origin, issue.minimum);
    case 'too_big':
      return tooBig(issue.origin, issue.maximum);
    case 'invalid_format':
      return issue.input === ''
        ? required
        : (formats[issue.format] ?? notValid);
    default:
      return issue.input == null ? required : notValid;
  }
}

/** The zod error map for forms. */
export function issueWording(locale: Locale): (issue: Issue) => string {
  return (issue) => wordingOf(issue)[locale];
}

/** Parses outside input, or throws a 422 that names each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const fields: Record<string, Wording> = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= wordingOf(issue);
  }
  const text = Object.values(fields)[0] ?? notValid;
  throw new Refusal({ status: 422, code: 'invalid', text, fields });
}
