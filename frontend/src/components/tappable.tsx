import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '../platform/page';
import { minTarget } from '../theme';

type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a thumb-sized target that shows it was pressed. */
export function Tappable({
  role = 'button',
  onPress,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...(role !== 'button' && !props.disabled && pressOnSpace(onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minTarget,
    minWidth: minTarget,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.55 },
});
