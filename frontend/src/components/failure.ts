import { Refusal, type Locale } from '@family-care/domain';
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
  console.error(error);
  return { message: t('unexpected'), fields: {} };
}
