import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

const iconsByPaperName: Record<string, LucideIcon> = {
  'arrow-left': ArrowLeft,
  check: Check,
  'checkbox-blank-outline': Square,
  'checkbox-marked': SquareCheck,
  close: X,
  magnify: Search,
};

type Props = { name: string; color: string; size: number };

/** Metro and Jest put this in place of the icon font that Paper asks for. */
export default function PaperIcon({ name, color, size }: Props): ReactElement {
  const Icon = iconsByPaperName[name] ?? Circle;
  return <Icon color={color} size={size} aria-hidden />;
}
