import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';

export type AddButtonProps = { label: string; onPress: () => void };

export const addButtonSize = 56;

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon icon={Plus} color={colors.onAccent} size={26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: addButtonSize,
    height: addButtonSize,
    alignItems: 'center',
    borderRadius: 16,
    boxShadow: '0 2px 6px #00000055',
  },
});
