import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactSaiPlan } from '@/components/illustrations/compact-sai-plan';
import { SupplicationCard } from '@/components/recitation/supplication-card';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-store';
import { shouldLabelAudience } from '@/lib/content/audience';
import {
  getSaiDirection,
  listRoundSunnahs,
  listRoundSupplications,
  type RoundSunnah,
} from '@/lib/umrah/round-guidance';
import { type CounterId, getCounterStage } from '@/lib/umrah/stage';

const SUNNAH_ICONS: Record<RoundSunnah, IconName> = { idtiba: 'human-male', ramal: 'walk', harwalah: 'run' };

/** What to do and say in `round`, the round in progress. */
export function RoundHints({ counterId, round }: { counterId: CounterId; round: number }): ReactElement {
  const t = useTranslator();
  const pilgrim = useSetting('pilgrim');
  const sunnahs = pilgrim === 'woman' ? [] : listRoundSunnahs(counterId, round);

  function getSunnahLabel(sunnah: RoundSunnah): string {
    const hint = t(`counter.sunnahs.${sunnah}`);
    return shouldLabelAudience('men', pilgrim) ? t('counter.forMen', { hint }) : hint;
  }

  return (
    <View testID="round-hints" style={styles.hints}>
      {round === 1 && (
        <AppText color="textSecondary" align="center">
          {t(`counter.firstRoundHelp.${getCounterStage(counterId)}`)}
        </AppText>
      )}
      {counterId === 'sai' && <CompactSaiPlan direction={getSaiDirection(round)} />}
      {sunnahs.length > 0 && (
        <View style={styles.chips}>
          {sunnahs.map((sunnah) => (
            <Chip key={sunnah} icon={SUNNAH_ICONS[sunnah]} label={getSunnahLabel(sunnah)} />
          ))}
        </View>
      )}
      {listRoundSupplications(counterId, round).map((supplication) => (
        <SupplicationCard key={supplication.id} supplication={supplication} isCompact />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
