import type { Locale } from '@family-care/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { phoneTimeZone } from '../platform/phone-settings';
import { createFormat, type Format } from './format';
import { currentLocale, i18n, translate, type Translate } from './translate';

export type { Format } from './format';
export { commonStrings } from './strings';
export { translate, type TextKey, type Translate } from './translate';

export function useLocale(): Locale {
  useTranslation('common', { i18n, useSuspense: false });
  return currentLocale();
}

export function useStrings<S extends { namespace: string; en: unknown }>(
  strings: S,
): Translate<S> {
  const locale = useLocale();
  return useMemo(() => translate(strings, locale), [strings, locale]);
}

export function useFormat(): Format {
  const locale = useLocale();
  const timeZone = phoneTimeZone();
  return useMemo(() => createFormat({ locale, timeZone }), [locale, timeZone]);
}
