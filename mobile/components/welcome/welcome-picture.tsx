import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

/** A pump, and a phone that shows a tick. */
export function WelcomePicture(): ReactElement {
  const { accent, onAccent: ink, onBar: white } = usePalette();
  const stroke = {
    stroke: ink,
    strokeWidth: 6,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 280 200">
      <Path
        d="M128 112h8a12 12 0 0 1 12 12v26a11 11 0 0 0 22 0V70l-20-22M170 88h-6a8 8 0 0 1-8-8V56"
        {...stroke}
      />
      <Rect x={36} y={20} width={92} height={160} rx={18} fill={ink} />
      <Rect x={50} y={36} width={64} height={44} rx={9} fill={white} />
      <Path d="M62 51h40M78 65h24M24 179h116" {...stroke} />
      <Path d="M82 102c10 13 16 21 16 29a16 16 0 0 1-32 0c0-8 6-16 16-29z" fill={accent} />
      <Rect x={192} y={66} width={64} height={113} rx={15} {...stroke} fill={white} />
      <Circle cx={224} cy={114} r={19} fill={ink} />
      <Path d="M215 114l7 7 12-13" {...stroke} stroke={accent} strokeWidth={5} />
      <Path d="M212 154h24" {...stroke} />
    </Svg>
  );
}
