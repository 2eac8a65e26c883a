import type { Locale } from '@family-care/domain';
import { createInstance } from 'i18next';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React draws text as text; escaping here would show "&#39;" in names.
  interpolation: { escapeValue: false },
});

type Texts = { [key: string]: string | Texts };

type SameKeys<T> = {
  [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]>;
};

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** One [dotted key, its placeholders] pair for each text. */
type Entries<T, Prefix extends string = ''> = {
  [K in keyof T & string]: T[K] extends string
    ? K extends `${infer Counted}_${'zero' | 'one' | 'other'}`
      ? [`${Prefix}${Counted}`, Placeholders<T[K]> | 'count']
      : [`${Prefix}${K}`, Placeholders<T[K]>]
    : Entries<T[K], `${Prefix}${K}.`>;
}[keyof T & string];

type KeyOf<Entry> = Entry extends [infer Key, unknown] ? Key : never;

type NamesOf<Entry, Key> = Entry extends [Key, infer Names extends string]
  ? Names
  : never;

type Values<Names extends string> = [Names] extends [never]
  ? [values?: Record<string, unknown>]
  : [values: Record<Names, string | number>];

type Strings<T> = { namespace: string; en: T; es: SameKeys<T> };

export type TextKey<S extends { en: unknown }> = KeyOf<Entries<S['en']>>;

export type Translate<S extends { en: unknown }> = <Key extends TextKey<S>>(
  key: Key,
  ...values: Values<NamesOf<Entries<S['en']>, Key>>
) => string;

/** Declares a feature's texts. Spanish must have every key that English has. */
export function defineStrings<const T extends Texts>(
  namespace: string,
  { en, es }: { en: T; es: NoInfer<SameKeys<T>> },
): Strings<T> {
  i18n.addResourceBundle('en', namespace, en);
  i18n.addResourceBundle('es', namespace, es);
  return { namespace, en, es };
}

export function currentLocale(): Locale {
  return i18n.language as Locale;
}

/** For code outside components, such as route titles and notifications. */
export function translate<S extends { namespace: string; en: unknown }>(
  strings: S,
  locale: Locale = currentLocale(),
): Translate<S> {
  return i18n.getFixedT(locale, strings.namespace) as unknown as Translate<S>;
}
