import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';

import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { Arrowhead } from './arrowhead';
import { Drawing } from './drawing';
import { ILLUSTRATION_COLORS } from './illustration-colors';
import { KaabaTopView } from './kaaba-top-view';
import { LegendRow } from './legend-row';
import { NumberBadge } from './number-badge';
import {
  getPlanPoint,
  KAABA_CENTER,
  type Landmark,
  LANDMARKS,
  type Point,
  ROUTE_ARROWS,
  ROUTE_RADIUS,
  TAWAF_PLAN_SIZE,
} from './tawaf-geometry';

const CALLOUTS: { landmark: Landmark; badge: Point }[] = [
  { landmark: 'blackStone', badge: { x: 296, y: KAABA_CENTER.y } },
  { landmark: 'maqam', badge: { x: 268, y: 28 } },
  { landmark: 'hijr', badge: { x: 52, y: 28 } },
  { landmark: 'yemeniCorner', badge: { x: KAABA_CENTER.x, y: 178 } },
];

function Callout({ landmark, badge, number }: (typeof CALLOUTS)[number] & { number: number }): ReactElement {
  const { x, y } = getPlanPoint(LANDMARKS[landmark]);
  const isStartLine = landmark === 'blackStone';

  return (
    <G>
      <Line
        x1={x}
        y1={y}
        x2={badge.x}
        y2={badge.y}
        stroke={isStartLine ? ILLUSTRATION_COLORS.greenLight : ILLUSTRATION_COLORS.rockShade}
        strokeWidth={isStartLine ? 4 : 1.25}
      />
      <NumberBadge {...badge} number={number} />
    </G>
  );
}

export function TawafPlan(): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const center = { cx: KAABA_CENTER.x, cy: KAABA_CENTER.y };

  return (
    <>
      <Drawing {...TAWAF_PLAN_SIZE} description={t('recitation.tawafPlan.description')}>
        <Circle {...center} r={ROUTE_RADIUS + 19} fill={colors.accentSurface} />
        <Circle {...center} r={ROUTE_RADIUS - 19} fill={ILLUSTRATION_COLORS.marble} />
        <Circle {...center} r={ROUTE_RADIUS} fill="none" stroke={colors.accent} strokeWidth={3} />
        {ROUTE_ARROWS.map((arrow) => (
          <Arrowhead key={arrow.rotationDegrees} {...arrow} color={colors.accent} />
        ))}
        {CALLOUTS.map((callout, index) => (
          <Callout key={callout.landmark} {...callout} number={index + 1} />
        ))}
        <KaabaTopView />
      </Drawing>
      <View>
        {CALLOUTS.map(({ landmark }, index) => (
          <LegendRow key={landmark} label={t(`recitation.tawafPlan.${landmark}`)}>
            <NumberBadge x={0} y={0} number={index + 1} />
          </LegendRow>
        ))}
        <LegendRow label={t('recitation.tawafPlan.direction')}>
          <Circle cy={2} r={9} fill="none" stroke={colors.accent} strokeWidth={2} />
          <G transform="scale(0.7)">
            <Arrowhead x={-1} y={-10} rotationDegrees={180} color={colors.accent} />
          </G>
        </LegendRow>
      </View>
    </>
  );
}
