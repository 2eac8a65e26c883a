import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { Logo } from '../../components/logo';
import { commonStrings, useStrings } from '../../i18n';
import { goTo, isWaitingFor } from '../../navigation';
import { lostSessionPreference, usePreference } from '../../store';
import { space, useColors } from '../../theme';
import { authStrings } from './strings';

const points = [
  ['doses', Pill],
  ['family', Users],
  ['services', HeartHandshake],
] as const;

export function WelcomeScreen(): ReactElement {
  const t = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const colors = useColors();
  const [lostSession] = usePreference(lostSessionPreference);
  const { top } = useSafeAreaInsets();
  return (
    <Column style={{ flex: 1, paddingTop: top }}>
      <Screen layout="thumb">
        <Column gap={space.inset} style={styles.pitch}>
          <Logo size={72} />
          <Text variant="display" heading={1}>
            {common('appName')}
          </Text>
          <Text variant="panelTitle" style={styles.line}>
            {t('pitch')}
          </Text>
          {!lostSession &&
            points.map(([point, icon]) => (
              <Row key={point} gap={space.inset}>
                <Icon icon={icon} color={colors.accent} />
                <Text color="secondary">{t(`points.${point}`)}</Text>
              </Row>
            ))}
        </Column>
        {lostSession && (
          <Notice
            tone="warning"
            title={t('lost.title')}
            detail={t(`lost.${lostSession}`)}
          />
        )}
        {isWaitingFor('CircleSetup') && (
          <Notice tone="info" title={t('invited')} />
        )}
        <Column>
          <Text variant="secondary" style={styles.free}>
            {t('free')}
          </Text>
          <Button label={t('createAccount')} onPress={() => goTo('SignUp')} />
          <Button
            variant="outlined"
            label={t('signIn')}
            onPress={() => goTo('SignIn')}
          />
          <Column gap={0}>
            <Button
              variant="text"
              label={t('seeServices')}
              onPress={() => goTo('Services')}
            />
            <Button
              variant="text"
              label={t('pair')}
              onPress={() => goTo('Pair')}
            />
          </Column>
        </Column>
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', paddingTop: space.block },
  line: { fontWeight: '400', marginBottom: space.gap },
  free: { textAlign: 'center' },
});
