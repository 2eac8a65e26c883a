import { z } from 'zod';
import { because } from '../input/parse-input';
import type { Locale } from '../input/wording';

const MOST_CENTS = 10_000_000;

// Making an Intl formatter costs far more than using one.
const formatters: Record<string, Intl.NumberFormat> = {};

export function formatEuros(cents: number, locale: Locale): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  return (formatters[locale + minimumFractionDigits] ??= new Intl.NumberFormat(
    locale,
    { style: 'currency', currency: 'EUR', minimumFractionDigits },
  )).format(cents / 100);
}

export const centsField = z.int().refine(
  (cents) => cents > 0 && cents <= MOST_CENTS,
  because({
    en: 'Enter a price above zero, up to €100,000.',
    es: 'Escribe un precio mayor que cero, hasta 100.000 €.',
  }),
);

/** Euros as typed, to cents. "1.090" is refused: it may mean either amount. */
export const eurosField = z
  .string()
  .overwrite((typed) => typed.replace(/[€\s]/g, ''))
  .refine(
    (typed) => /^\d{1,9}([.,]\d{1,2})?$/.test(typed),
    because({
      en: 'Enter an amount in euros, like 39.50 or 1090.',
      es: 'Escribe un importe en euros, como 39,50 o 1090.',
    }),
  )
  .transform((typed) => Math.round(Number(typed.replace(',', '.')) * 100))
  .pipe(centsField);
