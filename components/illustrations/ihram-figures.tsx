import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTranslator } from '@/hooks/use-appearance';

import { FigureRow } from './figure-row';
import { ILLUSTRATION_COLORS as COLORS } from './illustration-colors';

/** A man from behind, bareheaded, in the waist cloth, the upper cloth and sandals. */
function ManInCloths(): ReactElement {
  return (
    <G>
      <Path d="M58 148 h8 v18 h-8 Z M74 148 h8 v18 h-8 Z" fill={COLORS.skin} />
      <Path d="M57 167 h10 M73 167 h10" stroke={COLORS.gold} strokeWidth={3} strokeLinecap="round" />
      <Path d="M52 100 H88 L90 151 Q70 156 50 151 Z" fill={COLORS.clothShade} />
      <Path d="M63 116 L61 151 M77 116 L80 150" stroke={COLORS.clothFold} strokeLinecap="round" />
      <Path d="M47 98 L46 116 M93 98 L94 116" stroke={COLORS.skin} strokeWidth={6} strokeLinecap="round" />
      <Rect x={65} y={50} width={10} height={14} fill={COLORS.skinShade} />
      <Ellipse cx={70} cy={46} rx={12} ry={3.5} fill={COLORS.skin} />
      <Ellipse cx={70} cy={43} rx={10.5} ry={12} fill={COLORS.hair} />
      <Path
        d="M63 59 Q70 62 77 59 L88 63 Q95 66 96 76 L99 104 Q72 124 41 104 L44 76 Q45 66 52 63 Z"
        fill={COLORS.cloth}
      />
      <Path
        d="M92 72 Q80 90 54 86 M94 86 Q80 104 52 99 M84 65 Q74 76 56 73"
        fill="none"
        stroke={COLORS.clothFold}
        strokeLinecap="round"
      />
      <Path
        d="M49 65 L60 60 Q57 90 58 120 L45 117 Q45 86 49 65 Z"
        fill={COLORS.cloth}
        stroke={COLORS.clothFold}
        strokeLinejoin="round"
      />
    </G>
  );
}

/** A woman from behind, in a long dress and a head covering. */
function WomanInDress(): ReactElement {
  return (
    <G>
      <Path d="M47 112 L46 121 M93 112 L94 121" stroke={COLORS.skin} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M54 72 Q45 80 41 115 L51 117 L56 92 Z M86 72 Q95 80 99 115 L89 117 L84 92 Z"
        fill={COLORS.dressShade}
      />
      <Path d="M54 74 H86 L95 165 Q70 171 45 165 Z" fill={COLORS.dress} />
      <Path
        d="M62 112 L58 165 M71 118 V166 M79 112 L83 165"
        stroke={COLORS.dressShade}
        strokeLinecap="round"
      />
      <Path
        d="M70 36 C60 36 57 45 57 53 C57 61 55 65 51 70 C47 75 46 82 46 88 Q56 106 70 113 Q84 106 94 88 C94 82 93 75 89 70 C85 65 83 61 83 53 C83 45 80 36 70 36 Z"
        fill={COLORS.scarf}
      />
      <Path
        d="M59 63 Q70 72 81 63 M55 77 Q70 92 85 77 M57 91 Q70 105 83 91"
        fill="none"
        stroke={COLORS.dress}
        strokeLinecap="round"
      />
    </G>
  );
}

export function IhramFigures(): ReactElement {
  const t = useTranslator();

  return (
    <FigureRow
      figures={[
        { audience: 'men', caption: t('recitation.ihramFigures.cloths'), shapes: <ManInCloths /> },
        { audience: 'women', caption: t('recitation.ihramFigures.dress'), shapes: <WomanInDress /> },
      ]}
    />
  );
}
