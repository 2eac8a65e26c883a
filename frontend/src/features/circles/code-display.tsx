import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../components';
import { space } from '../../theme';

/** A code to be read out or copied by hand. */
export function CodeDisplay({
  label,
  code,
}: {
  label: string;
  code: string;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="secondary">{label}</Text>
      <Text
        selectable
        testID="code"
        variant="display"
        color="accent"
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      >
        {code}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.inset },
  code: { letterSpacing: 2, textAlign: 'center', maxWidth: '100%' },
});
