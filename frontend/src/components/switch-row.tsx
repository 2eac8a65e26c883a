import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The switch is only drawn, so that the whole row is one control. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.accent : colors.outline,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.page }]}>
          {value && <Icon icon={Check} color={colors.accent} size={16} />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  words: { flex: 1 },
  track: { width: 52, padding: 4, borderRadius: 16 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
