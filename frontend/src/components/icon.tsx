import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useColors } from '../theme';

type Props = { icon: LucideIcon; color?: string; size?: number };

const fixedSize = { flexShrink: 0 };

/** Hidden from screen readers: the words beside it carry the meaning. */
export const Icon = memo(function Icon({
  icon: Drawing,
  color,
  size = 22,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Drawing
      aria-hidden
      color={color ?? colors.secondary}
      size={size}
      style={fixedSize}
    />
  );
});
