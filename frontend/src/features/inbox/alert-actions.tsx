import { isPressing, latestFirst, type AlertKind } from '@family-care/domain';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Row,
  StatusLabel,
  useAction,
  useSnackbar,
} from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { newId, useCircle, useClient, useNow } from '../../store';
import { space } from '../../theme';
import { useCall } from '../shared/use-call';
import { useNames } from '../shared/use-names';
import { inboxStrings } from './strings';

type Props = {
  circleId: string;
  memberId: string;
  kind: AlertKind;
  /** Left out, it acts on all the relative's pressing alerts of this kind. */
  alertId?: string;
};

/** What a caregiver can do about an alert, and who is already on it: for a row that wraps. */
export function AlertActions({
  circleId,
  memberId,
  kind,
  alertId,
}: Props): ReactElement | null {
  const t = useStrings(inboxStrings);
  const view = useCircle(circleId);
  const now = useNow();
  const names = useNames(view?.records ?? { members: {} });
  const { write } = useClient();
  const call = useCall();
  const snackbar = useSnackbar();
  const handling = useAction();
  const checkingIn = useAction();
  const member = view?.records.members[memberId];
  if (!view || !member || member.id === view.me.id) return null;

  const { displayName: name, phone } = member;
  const alerts = Object.values(view.records.alerts)
    .filter((alert) => alert.memberId === memberId && alert.kind === kind)
    .filter((alert) => isPressing(alert, now))
    .filter(({ id }) => !alertId || id === alertId)
    .sort(latestFirst);
  const handler = alerts[0]?.handledBy;
  const isMine = handler === view.me.userId;

  async function handle(): Promise<void> {
    const body = { handling: !isMine };
    const mine = alerts.filter(({ handledBy }) => isMine || !handledBy);
    await write(
      circleId,
      mine.map(({ id }) => ({ method: 'PUT', kind: 'alerts', id, body })),
    );
  }

  async function checkIn(): Promise<void> {
    await write(circleId, {
      method: 'PUT',
      kind: 'checkIns',
      id: newId(),
      body: { memberId },
    });
    snackbar(t('spokeToSaved', { name }));
  }

  return (
    <>
      {phone ? (
        <Button
          style={styles.action}
          variant="outlined"
          icon={Phone}
          label={t('call')}
          spokenLabel={t('callName', { name })}
          onPress={() => call(phone)}
        />
      ) : (
        view.isAdmin && (
          <Button
            style={styles.action}
            variant="outlined"
            icon={Phone}
            label={t('addPhone')}
            onPress={() => goTo('MemberForm', { circleId, memberId })}
          />
        )
      )}
      {handler && (
        <Row>
          <StatusLabel
            tone="info"
            icon={Hand}
            label={
              isMine
                ? t('youAreOnIt')
                : t('isOnIt', { name: names.ofUser(handler) })
            }
          />
        </Row>
      )}
      {alerts.length > 0 && (!handler || isMine) && (
        <Button
          style={styles.action}
          variant={isMine ? 'text' : 'outlined'}
          icon={isMine ? undefined : Hand}
          label={t(isMine ? 'notOnIt' : 'onIt')}
          busy={handling.busy}
          onPress={() => handling.run(handle)}
        />
      )}
      {kind === 'noActivity' && (
        <Button
          style={styles.action}
          variant="outlined"
          icon={MessageCircle}
          label={t('spokeTo')}
          onPress={() => checkingIn.run(checkIn)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: space.gap },
});
