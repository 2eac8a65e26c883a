import type { Service, ServiceRequest } from '@family-care/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceChips,
  ChoiceField,
  FieldFrame,
  TextField,
  useField,
  type AppForm,
} from '../../components';
import { useStrings } from '../../i18n';
import { requestFormStrings } from './form-strings';
import {
  lastAddressOf,
  type Beneficiary,
  type RequestDraft,
} from './request-draft';

type Props = {
  form: AppForm<RequestDraft>;
  service: Service;
  people: Beneficiary[];
  earlier: ServiceRequest[];
};

function BeneficiaryField({ form, people, earlier }: Props): ReactElement {
  const t = useStrings(requestFormStrings);
  const { value, onChange, error, ref } = useField({
    form,
    name: 'beneficiaryMemberId',
  });
  const inSeveralCircles = people.filter(({ isMe }) => isMe).length > 1;
  const options = people.map(({ member, isMe, circleName }) => {
    const name = isMe ? t('me') : member.displayName;
    return {
      value: member.id,
      label: inSeveralCircles ? `${name} · ${circleName}` : name,
    };
  });

  function addressOf(id: unknown): string {
    return lastAddressOf(
      people.find(({ member }) => member.id === id),
      earlier,
    );
  }

  /** An address that was filled in follows the person; one that was typed stays. */
  function choose(id: unknown): void {
    const wasFilledIn = ['', addressOf(value)].includes(
      form.getValues('address'),
    );
    if (wasFilledIn) form.setValue('address', addressOf(id));
    onChange(id);
  }

  return (
    <FieldFrame label={t('who')} error={error} ref={ref}>
      <ChoiceChips
        label={t('who')}
        options={options}
        value={value}
        onChange={choose}
      />
    </FieldFrame>
  );
}

/** For whom, and where. */
export function PlaceFields(props: Props): ReactElement {
  const t = useStrings(requestFormStrings);
  const { form, service } = props;
  const inHospital = useWatch({ control: form.control, name: 'inHospital' });
  const places = [
    { value: false, label: t('atHome') },
    { value: true, label: t('inHospital') },
  ];
  return (
    <>
      <BeneficiaryField {...props} />
      {service.offeredInHospital && (
        <ChoiceField
          form={form}
          name="inHospital"
          label={t('where')}
          options={places}
        />
      )}
      {inHospital ? (
        <>
          <TextField
            form={form}
            name="hospitalName"
            kind="name"
            label={t('hospital')}
          />
          <TextField
            form={form}
            name="hospitalRoom"
            label={t('room')}
            hint={t('roomHint')}
          />
        </>
      ) : (
        <TextField
          form={form}
          name="address"
          label={t('address')}
          hint={t('addressHint')}
          autoComplete="street-address"
        />
      )}
    </>
  );
}
