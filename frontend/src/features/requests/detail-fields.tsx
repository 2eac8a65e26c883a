import { isPriced, limits, type Service } from '@family-care/domain';
import type { ReactElement } from 'react';
import {
  ChoiceChips,
  FieldFrame,
  Panel,
  TextField,
  useField,
  type AppForm,
} from '../../components';
import { useLocale, useStrings } from '../../i18n';
import { requestFormStrings } from './form-strings';
import type { RequestDraft } from './request-draft';

type Form = { form: AppForm<RequestDraft> };

function QuestionField({
  form,
  question,
}: Form & { question: Service['questions'][number] }): ReactElement {
  const locale = useLocale();
  const { value, onChange } = useField({
    form,
    name: `answers.${question.id}`,
  });
  const label = question.label[locale];
  return (
    <FieldFrame label={label}>
      <ChoiceChips
        label={label}
        options={question.options.map((option) => ({
          value: option.id,
          label: option.label[locale],
        }))}
        value={value}
        // It is optional, so a second tap takes the answer back.
        onChange={(chosen) => onChange(chosen === value ? '' : chosen)}
      />
    </FieldFrame>
  );
}

export function DetailFields({
  form,
  service,
}: Form & { service: Service }): ReactElement {
  const t = useStrings(requestFormStrings);
  const words = isPriced(service)
    ? { label: t('comments'), hint: t('commentsHint') }
    : { label: t('description') };
  return (
    <>
      {service.questions.length > 0 && (
        <Panel title={t('questions')} detail={t('questionsHint')}>
          {service.questions.map((question) => (
            <QuestionField key={question.id} form={form} question={question} />
          ))}
        </Panel>
      )}
      <TextField
        form={form}
        name="comments"
        multiline
        limit={limits.longText}
        {...words}
      />
    </>
  );
}
