import { memberInput, type Member } from '@family-care/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Notice,
  Screen,
  SubmitButton,
  SwitchField,
  TextField,
  useAppForm,
  useSnackbar,
} from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { goBack } from '../../navigation';
import { phoneTimeZone } from '../../platform/phone-settings';
import { newId, useClient, type CircleView } from '../../store';
import { circlesStrings } from './strings';
import { TimeZoneField } from './time-zone-field';

type Props = { view: CircleView; member?: Member; children?: ReactNode };

/** Adds a relative, or edits a member. */
export function MemberForm({
  view: { circle, isAdmin },
  member,
  children,
}: Props): ReactElement {
  const t = useStrings(circlesStrings);
  const common = useStrings(commonStrings);
  const { write } = useClient();
  const snackbar = useSnackbar();
  // Made once, so that trying again after a lost reply adds no second relative.
  const [id] = useState(() => member?.id ?? newId());
  const [version] = useState(member?.version);

  const form = useAppForm({
    schema: memberInput,
    defaultValues: {
      displayName: member?.displayName ?? '',
      phone: member?.phone ?? '',
      isCaredFor: member?.isCaredFor ?? true,
      livesAlone: member?.livesAlone ?? false,
      timeZone: member?.timeZone ?? phoneTimeZone(),
    },
    async onSubmit(input) {
      await write(circle.id, {
        method: 'PUT',
        kind: 'members',
        id,
        body: { ...input, version },
      });
      snackbar(
        member
          ? common('saved')
          : t('member.added', { name: input.displayName }),
      );
      goBack();
    },
  });
  const [isCaredFor, timeZone] = form.watch(['isCaredFor', 'timeZone']);
  const isMoving = member?.isCaredFor && timeZone !== member.timeZone;

  return (
    <Screen layout="form" footer={<SubmitButton form={form} />}>
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('member.name')}
        next="phone"
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('member.phone')}
      />
      {isAdmin && (
        <SwitchField
          form={form}
          name="isCaredFor"
          label={t('member.caredFor')}
          hint={t('member.caredForHint')}
        />
      )}
      {member?.isCaredFor && !isCaredFor && (
        <Notice tone="warning" title={t('member.stopCaring')} />
      )}
      {isAdmin && isCaredFor && (
        <SwitchField
          form={form}
          name="livesAlone"
          label={t('member.livesAlone')}
          hint={t('member.livesAloneHint')}
        />
      )}
      <TimeZoneField
        form={form}
        name="timeZone"
        label={t('member.timeZone')}
        hint={t(isMoving ? 'member.timeZoneLater' : 'member.timeZoneHint')}
      />
      {children}
    </Screen>
  );
}
