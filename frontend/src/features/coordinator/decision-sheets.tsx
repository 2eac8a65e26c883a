import {
  dateField,
  dateInZone,
  instantOfWallTime,
  requestActionInputs as inputs,
  timeField,
  timeInZone,
  toIso,
  visitStart,
  type NamedRequest,
} from '@family-care/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  DateField,
  Notice,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  TimeField,
  useAppForm,
  useSnackbar,
} from '../../components';
import { useFormat, useStrings } from '../../i18n';
import { returnTo } from '../../navigation';
import { useClient } from '../../store';
import { hasMovedOn, sendAction } from '../requests/send-action';
import { useRequestWords } from '../requests/use-request-words';
import { queue } from './desk';
import { ReasonSheet } from './reason-sheet';
import { coordinatorStrings } from './strings';

type Props = { request: NamedRequest; onClose: () => void };

/** Goes on to the queue; or, if someone else acted first, shows the request as it now is. */
function useDecide({
  request,
  onClose,
}: Props): (
  action: 'confirm' | 'propose' | 'decline',
  body: object,
) => Promise<void> {
  const t = useStrings(coordinatorStrings);
  const client = useClient();
  const snackbar = useSnackbar();
  return async (action, body) => {
    try {
      await sendAction(client, { request, action, list: queue, body });
    } catch (error) {
      if (!hasMovedOn(error)) throw error;
      snackbar(error.message);
      return onClose();
    }
    snackbar(t(`done.${action}`));
    onClose();
    returnTo('Coordinator');
  };
}

export function VisitTimeSheet({
  action,
  ...props
}: Props & { action: 'confirm' | 'propose' }): ReactElement {
  const t = useStrings(coordinatorStrings);
  const format = useFormat();
  const words = useRequestWords();
  const decide = useDecide(props);
  const { request, onClose } = props;
  const { timeZone } = request;
  const form = useAppForm({
    schema: z.object({
      date: dateField,
      time: timeField,
      professionalName: inputs[action].shape.professionalName,
    }),
    defaultValues: {
      date: dateInZone(visitStart(request), timeZone),
      time: timeInZone(visitStart(request), timeZone),
      professionalName: request.professionalName ?? '',
    },
    onSubmit: ({ date, time, professionalName }) =>
      decide(action, {
        [action === 'confirm' ? 'confirmedStart' : 'proposedStart']: toIso(
          instantOfWallTime({ date, time, timeZone }),
        ),
        professionalName,
      }),
  });
  return (
    <Sheet title={t(`actions.${action}`)} onClose={() => form.leave(onClose)}>
      <Text>{t('asked', { when: words.asked(request) })}</Text>
      {request.status === 'confirmed' && (
        <Notice tone="info" title={t('releases')} />
      )}
      <DateField form={form} name="date" label={t('date')} />
      <TimeField
        form={form}
        name="time"
        label={t('time')}
        hint={t('timeZone', { zone: format.zone(timeZone) })}
      />
      <TextField
        form={form}
        name="professionalName"
        kind="name"
        label={t('professional')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t(`send.${action}`)} />
    </Sheet>
  );
}

export function DeclineSheet(props: Props): ReactElement {
  const t = useStrings(coordinatorStrings);
  const decide = useDecide(props);
  return (
    <ReasonSheet
      title={t('actions.decline')}
      submitLabel={t('send.decline')}
      onSubmit={(declineReason) => decide('decline', { declineReason })}
      onClose={props.onClose}
    />
  );
}
