import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTranslator } from '@/hooks/use-appearance';

import { FigureRow } from './figure-row';
import { ILLUSTRATION_COLORS as COLORS } from './illustration-colors';

const BRAID_SEGMENT_YS = [44, 58, 72, 86];

/** Open scissors that point left, with the pivot at the origin of `transform`. */
function Scissors({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-26 -10 Q-8 -8 12 4 L10 7 Z M-26 10 Q-8 8 12 -4 L10 -7 Z" fill={COLORS.steel} />
      <Circle cx={16} cy={-9} r={5.5} fill="none" stroke={COLORS.gold} strokeWidth={3} />
      <Circle cx={16} cy={9} r={5.5} fill="none" stroke={COLORS.gold} strokeWidth={3} />
      <Circle r={1.8} fill={COLORS.gold} />
    </G>
  );
}

/** A man's head and covered shoulders, from behind. */
function ShavedHead(): ReactElement {
  return (
    <G>
      <Rect x={57} y={108} width={26} height={28} fill={COLORS.skinShade} />
      <Ellipse cx={70} cy={98} rx={30} ry={8} fill={COLORS.skinShade} />
      <Ellipse cx={70} cy={92} rx={26} ry={30} fill={COLORS.skin} />
      <Path d="M54 128 Q70 136 86 128 L106 137 Q119 143 120 164 H20 Q21 143 34 137 Z" fill={COLORS.cloth} />
      <Path
        d="M44 141 Q70 156 96 141 M38 153 Q70 168 102 153"
        fill="none"
        stroke={COLORS.clothFold}
        strokeLinecap="round"
      />
    </G>
  );
}

function Shaving(): ReactElement {
  return (
    <G>
      <ShavedHead />
      <Path
        d="M52 84 Q54 72 64 68"
        fill="none"
        stroke={COLORS.cloth}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G transform="translate(88 62) rotate(42)">
        <Rect x={-2.5} y={-30} width={5} height={26} rx={2.5} fill={COLORS.gold} />
        <Rect x={-13} y={-6} width={26} height={8} rx={2} fill={COLORS.steel} />
      </G>
    </G>
  );
}

function Shortening(): ReactElement {
  return (
    <G>
      <ShavedHead />
      <Path
        d="M43 92 C41 70 54 59 70 59 C86 59 99 70 97 92 Q94 106 84 114 Q70 119 56 114 Q46 106 43 92 Z"
        fill={COLORS.hair}
      />
      <Scissors transform="translate(94 54) rotate(8)" />
    </G>
  );
}

/** The end of a braid, with the line of the cut a short way above its tip. */
function BraidTrimming(): ReactElement {
  return (
    <G>
      <G fill={COLORS.hair} stroke={COLORS.rockShade} strokeWidth={0.8}>
        <Path d="M54 102 Q44 122 49 144 L55 139 L60 147 L65 139 L71 144 Q76 122 66 102 Z" />
        {BRAID_SEGMENT_YS.map((y) => (
          <G key={y}>
            <Ellipse rx={7} ry={12} transform={`translate(54 ${y}) rotate(-38)`} />
            <Ellipse rx={7} ry={12} transform={`translate(66 ${y + 7}) rotate(38)`} />
          </G>
        ))}
      </G>
      <Rect x={51} y={100} width={18} height={6} rx={3} fill={COLORS.gold} />
      <Path d="M30 131 H88" stroke={COLORS.cloth} strokeWidth={1.5} strokeDasharray="4 3" />
      <Path d="M37 131 h-5 v15 h5" fill="none" stroke={COLORS.gold} strokeWidth={2} strokeLinejoin="round" />
      <Scissors transform="translate(102 131)" />
    </G>
  );
}

export function TahallulFigures(): ReactElement {
  const t = useTranslator();

  return (
    <FigureRow
      figures={[
        { audience: 'men', caption: t('recitation.tahallulFigures.shave'), shapes: <Shaving /> },
        { audience: 'men', caption: t('recitation.tahallulFigures.shorten'), shapes: <Shortening /> },
        { audience: 'women', caption: t('recitation.tahallulFigures.braid'), shapes: <BraidTrimming /> },
      ]}
    />
  );
}
