import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../components';
import { commonStrings, useStrings } from '../i18n';
import { maxPageWidth, minTarget, space, useColors } from '../theme';

type Props = { title?: string; onBack?: () => void; right?: ReactNode };

export function AppBar({ title, onBack, right }: Props): ReactElement {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={{
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} />
          )}
        </View>
        <Text
          variant="screenTitle"
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxPageWidth,
    padding: space.tight,
  },
  side: { flexDirection: 'row', minWidth: minTarget, minHeight: minTarget },
  title: { flex: 1, textAlign: 'center' },
});
