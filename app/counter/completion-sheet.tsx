import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SupplicationCard } from '@/components/recitation/supplication-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { LabeledAction } from '@/components/ui/labeled-action';
import { GuidanceList } from '@/components/umrah/guidance-list';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLanguage, useTheme, useTranslator } from '@/hooks/use-appearance';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useAppDispatch, useSetting } from '@/hooks/use-store';
import { filterByAudience } from '@/lib/content/audience';
import { getSupplication } from '@/lib/content/umrah-content';
import { listStepsAfterRounds } from '@/lib/umrah/round-guidance';
import { type CounterId, getCounterStage } from '@/lib/umrah/stage';
import { resetRounds } from '@/store/umrah/counter-thunks';

import { RapidCountNotice } from './rapid-count-notice';

const CLOSING_SUPPLICATION_IDS = { tawaf: 'maqam-ibrahim', sai: 'dhikr-safa-marwah' };

function useNextAction(counterId: CounterId): LabeledAction {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  switch (counterId) {
    case 'tawaf':
      return {
        label: t('counter.completion.nextStage', { stage: t('umrah.stages.sai') }),
        onPress: () => navigation.dispatch(StackActions.replace('RoundsCounter', { stage: 'sai' })),
      };
    case 'sai':
      return {
        label: t('counter.completion.nextStage', { stage: t('umrah.stages.tahallul') }),
        onPress: () => navigation.dispatch(StackActions.replace('StageDetail', { stage: 'tahallul' })),
      };
    case 'voluntary-tawaf':
      return {
        label: t('counter.completion.startAnotherTawaf'),
        onPress: () => dispatch(resetRounds(counterId)),
      };
  }
}

/** Names every step first, for a layout in which only the first one fits above the button. */
function StepOverview({ counterId }: { counterId: CounterId }): ReactElement {
  const language = useLanguage();
  const steps = filterByAudience(listStepsAfterRounds(counterId), useSetting('pilgrim'));

  return (
    <AppText weight="medium" align="center">
      {steps.map(({ title }) => title[language]).join('\n')}
    </AppText>
  );
}

/** Part of the screen rather than a modal, so that the count stays visible and Undo stays reachable. */
export function CompletionSheet({ counterId }: { counterId: CounterId }): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const nextAction = useNextAction(counterId);
  const isNarrow = useIsNarrowLayout();
  const stage = getCounterStage(counterId);

  return (
    <View
      testID="completion-sheet"
      style={[styles.sheet, { backgroundColor: colors.overlaySurface, borderColor: colors.accent }]}
    >
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" color="accent" align="center" maxScale={1}>
          {t('counter.completion.title', { stage: t(`umrah.stages.${stage}`) })}
        </AppText>
        <RapidCountNotice counterId={counterId} hasActions={false} />
        {isNarrow && stage === 'tawaf' && <StepOverview counterId={counterId} />}
        <GuidanceList items={listStepsAfterRounds(counterId)} />
        <SupplicationCard supplication={getSupplication(CLOSING_SUPPLICATION_IDS[stage])} isCompact />
      </ScrollView>
      <Button {...nextAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderWidth: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  content: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  action: { margin: SPACING.md },
});
