import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { space } from '../../theme';
import { sharedStrings } from './strings';
import { SyncLine } from './sync-line';

/** How current a list is and, on a relative's tabs, the two shortcuts. It scrolls away with the list. */
export const PageTop = memo(function PageTop({
  circleId,
  memberId,
}: {
  circleId: string;
  memberId?: string;
}): ReactElement {
  const t = useStrings(sharedStrings);
  if (!memberId) return <SyncLine circleId={circleId} />;
  return (
    <Column gap={0} style={styles.top}>
      <Row wrap gap={0} style={styles.shortcuts}>
        <Button
          variant="text"
          style={styles.shortcut}
          icon={BellRing}
          label={t('remind')}
          onPress={() => goTo('SendReminder', { circleId, memberId })}
        />
        <Button
          variant="text"
          style={styles.shortcut}
          icon={FileText}
          label={t('summary')}
          onPress={() => goTo('CareSummary', { circleId, memberId })}
        />
      </Row>
      <SyncLine circleId={circleId} />
    </Column>
  );
});

const styles = StyleSheet.create({
  top: { marginTop: -space.edge },
  shortcuts: { justifyContent: 'space-evenly' },
  shortcut: { paddingHorizontal: space.tight },
});
