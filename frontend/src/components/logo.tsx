import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import mark from '../theme/mark.json';

/** A heart under a roof, as on the app's icon. */
export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 120 120">
        <Rect x={-10} y={-10} width={120} height={120} rx={28} fill={accent} />
        <Path
          d={mark.roof}
          fill="none"
          stroke={onAccent}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={mark.heart} fill={onAccent} />
      </Svg>
    </View>
  );
}
