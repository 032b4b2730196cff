import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { PressableScale } from '@/components/ui/pressable-scale';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { ROUNDS_PER_RITE } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';

import { RoundRing } from './round-ring';

const SHORTCUT_WIDTH = 68;
const RING_HEIGHT_FRACTION = 0.27;
/** The ring shrinks at a count of 7, so that the completion sheet fits. */
const COMPLETED_RING_HEIGHT_FRACTION = 0.15;

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.shortcut}>
      <IconBadge icon={icon} size={MIN_TOUCH_SIZE} />
      <AppText variant="caption" color="textSecondary" align="center" maxScale={1}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The ring, between the two screens that a pilgrim opens without leaving the count. */
export function CounterDial({
  counterId,
  roundCount,
}: {
  counterId: CounterId;
  roundCount: number;
}): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const heightFraction =
    roundCount === ROUNDS_PER_RITE ? COMPLETED_RING_HEIGHT_FRACTION : RING_HEIGHT_FRACTION;
  const ringSize = Math.min(height * heightFraction, width - 2 * (SPACING.lg + SHORTCUT_WIDTH));

  return (
    <View style={styles.row}>
      <Shortcut
        icon="help-circle-outline"
        label={t('counter.tools.whatIf')}
        onPress={() => navigation.navigate('WhatIf', { counter: counterId })}
      />
      <RoundRing roundCount={roundCount} size={ringSize} />
      <Shortcut
        icon="notebook-heart-outline"
        label={t('counter.tools.personalSupplications')}
        onPress={() => navigation.navigate('PersonalSupplications')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  shortcut: { width: SHORTCUT_WIDTH, alignItems: 'center' },
});
