import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { formatTurn } from '@/lib/qibla/format-qibla';
import { type HeadingGuidance, isFacingQibla } from '@/lib/qibla/heading-tracker';
import { calculateRotation, toTurn, type Turn } from '@/lib/qibla/turn';
import type { Translator } from '@/locales/get-translator';

// These name physical directions, so they are the same in both languages.
const TURN_ICONS: Record<Turn['direction'], IconName> = {
  left: 'arrow-left-top-bold',
  right: 'arrow-right-top-bold',
  none: 'arrow-up-bold',
};

type TurnInstructionProps = {
  guidance: HeadingGuidance | null;
  isUnavailable: boolean;
  bearingDegrees: number;
};

function getInstruction(
  { guidance, isUnavailable, bearingDegrees }: TurnInstructionProps,
  t: Translator,
): { icon: IconName; text: string } {
  if (!guidance && !isUnavailable) return { icon: 'compass-outline', text: t('qibla.starting') };
  if (isFacingQibla(guidance)) return { icon: 'check-circle', text: t('qibla.facing') };

  if (!guidance || guidance.rotationDegrees === null) {
    const turnFromNorth = toTurn(calculateRotation(0, bearingDegrees));
    return { icon: TURN_ICONS[turnFromNorth.direction], text: formatTurn(turnFromNorth, 'north', t) };
  }
  const turn = toTurn(guidance.isAligned ? 0 : guidance.rotationDegrees);
  return { icon: TURN_ICONS[turn.direction], text: formatTurn(turn, 'heading', t) };
}

export function TurnInstruction(props: TurnInstructionProps): ReactElement {
  const { colors } = useTheme();
  const { icon, text } = getInstruction(props, useTranslator());
  const isFacing = isFacingQibla(props.guidance);
  const color = isFacing ? 'onPrimary' : 'accent';

  return (
    <View style={[styles.pill, { backgroundColor: isFacing ? colors.primary : colors.accentSurface }]}>
      <Icon name={icon} color={color} />
      <AppText variant="label" weight="bold" color={color} hasTabularDigits style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.hero,
  },
  text: { flexShrink: 1 },
});
