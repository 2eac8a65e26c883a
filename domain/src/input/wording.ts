export const locales = ['en', 'es'] as const;
export type Locale = (typeof locales)[number];

/** One sentence in every language that the product speaks. */
export type Wording = Record<Locale, string>;

/** The language for a tag such as `es-MX`, or an `Accept-Language` header. */
export function localeOf(languageTag: string | null | undefined): Locale {
  return /^\s*es\b/i.test(languageTag ?? '') ? 'es' : 'en';
}

export function worded(write: (locale: Locale) => string): Wording {
  return { en: write('en'), es: write('es') };
}
