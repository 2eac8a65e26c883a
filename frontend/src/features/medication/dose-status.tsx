import type { Dose } from '@family-care/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StatusLabel } from '../../components';
import type { Tone } from '../../theme';
import { useMedicineWords } from './wording';

export const statusLooks: Record<
  Dose['status'],
  { tone: Tone; icon: LucideIcon }
> = {
  taken: { tone: 'done', icon: Check },
  skipped: { tone: 'warning', icon: Minus },
  missed: { tone: 'danger', icon: X },
  pending: { tone: 'neutral', icon: Clock },
};

export function DoseStatus({
  status,
}: {
  status: Dose['status'];
}): ReactElement {
  const words = useMedicineWords();
  return <StatusLabel {...statusLooks[status]} label={words.status(status)} />;
}
