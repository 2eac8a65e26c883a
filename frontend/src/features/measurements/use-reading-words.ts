import { useMemo } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { readingWords, type ReadingWords } from './wording';

export function useReadingWords(): ReadingWords {
  const locale = useLocale();
  const format = useFormat();
  return useMemo(() => readingWords(locale, format), [locale, format]);
}
