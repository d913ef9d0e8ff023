import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** A lamp, a chair and a box, put out for the neighbours. */
export function Illustration(): ReactNode {
  const colors = useColors();
  const stroke = {
    stroke: colors.text,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={240} height={132} viewBox="0 0 240 132" aria-hidden style={{ alignSelf: 'center' }}>
      <Circle cx={120} cy={66} r={62} fill={colors.actionSoft} />
      <Path d="M12 126h216M50 54v72M38 126h24M98 98v28M140 98v28" {...stroke} />
      <Path d="M38 18h24l12 36H26z" fill={colors.waitSoft} {...stroke} />
      <Rect x={96} y={38} width={46} height={46} rx={10} fill={colors.action} {...stroke} />
      <Rect x={88} y={82} width={62} height={16} rx={7} fill={colors.card} {...stroke} />
      <Path d="M168 90h50v36h-50zM168 90l-8-12M218 90l8-12" fill={colors.waitSoft} {...stroke} />
      <Path d="M193 117c-16-10-6-21 0-13 6-8 16 3 0 13z" fill={colors.action} />
    </Svg>
  );
}
