import { Refusal, type Locale } from '@family-care/domain';
import { ApiError } from '../api/api';
import { commonStrings } from '../i18n/strings';
import { translate } from '../i18n/translate';

export type Failure = {
  message: string;
  detail?: string;
  fields: Record<string, string>;
  offline?: boolean;
};

/** Words whatever was thrown: a rule's refusal, the server's reply, or no connection. */
export function describeFailure(error: unknown, locale: Locale): Failure {
  const t = translate(commonStrings, locale);
  if (error instanceof Refusal) {
    const { message, fields = {} } = error.toReply(locale);
    return { message, fields };
  }
  if (error instanceof ApiError) {
    const { message, fields, offline } = error;
    return {
      message,
      fields,
      offline,
      detail: offline ? t('offlineHelp') : undefined,
    };
  }
  console.error(error);
  return { message: t('unexpected'), fields: {} };
}
