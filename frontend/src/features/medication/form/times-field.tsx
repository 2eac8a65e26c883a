import { limits } from '@family-care/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import {
  Button,
  DateTimeBox,
  FieldFrame,
  IconButton,
  Row,
  useField,
  type AppForm,
} from '../../../components';
import { useStrings } from '../../../i18n';
import { medicineFormStrings } from './strings';
import type { MedicineValues } from './values';

const usualTimes = ['21:00', '14:00', '09:00', '18:00'];

export function TimesField({
  form,
  hint,
}: {
  form: AppForm<MedicineValues>;
  hint?: string;
}): ReactElement {
  const t = useStrings(medicineFormStrings);
  const { value, onChange, error, ref } = useField({ form, name: 'times' });
  const times = value as string[];
  const suggested = usualTimes.find((time) => !times.includes(time)) ?? '';

  return (
    <FieldFrame label={t('times')} hint={hint} error={error} ref={ref}>
      {times.map((time, index) => (
        <Row key={index}>
          <DateTimeBox
            mode="time"
            label={t('time', { number: index + 1 })}
            value={time}
            onChange={(picked) =>
              onChange(times.map((old, at) => (at === index ? picked : old)))
            }
          />
          {times.length > 1 && (
            <IconButton
              icon={X}
              label={t('removeTime', { number: index + 1 })}
              onPress={() => onChange(times.filter((_, at) => at !== index))}
            />
          )}
        </Row>
      ))}
      {times.length < limits.timesPerMedicine && (
        <Row>
          <Button
            variant="text"
            icon={Plus}
            label={t('addTime')}
            onPress={() => onChange([...times, suggested])}
          />
        </Row>
      )}
    </FieldFrame>
  );
}
