import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

type Props = { icon: LucideIcon; color?: string; size?: number };

/** Hidden from screen readers: the words beside it carry the meaning. */
export const Icon = memo(function Icon({
  icon: Drawing,
  color,
  size = 22,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={color ?? colors.secondary} size={size} />
    </View>
  );
});
