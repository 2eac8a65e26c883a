import { localeOf, type Locale } from '@family-care/domain';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { requestOf } from '../access/caller';

export function languageOf({ headers }: Request): Locale {
  return localeOf(headers['accept-language']);
}

/** The language in which to word the reply. */
export const Language = createParamDecorator((_: unknown, context) =>
  languageOf(requestOf(context)),
);
