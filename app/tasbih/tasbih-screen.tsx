import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Toast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hasReachedTarget } from '@/lib/tasbih/tasbih-session';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { countTasbih } from '@/store/tasbih/tasbih-thunks';

import { PhrasePicker } from './phrase-picker';
import { TargetPicker } from './target-picker';
import { TasbihControls } from './tasbih-controls';
import { TasbihResetButton } from './tasbih-reset-button';
import { TasbihRing } from './tasbih-ring';

export function TasbihScreen(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reachedTarget = useAppSelector((state) => {
    const counter = selectTasbihCounter(state);
    return hasReachedTarget(counter) ? counter.target : null;
  });
  const [toastTarget, setToastTarget] = useState<number | null>(null);
  // An undo, a reset or another target withdraws the toast before its timeout.
  if (toastTarget !== null && toastTarget !== reachedTarget) setToastTarget(null);

  function handleCount(): void {
    const { reachedTarget: target } = dispatch(countTasbih());
    if (target !== null) setToastTarget(target);
  }

  const historyButton = (
    <IconButton
      icon="history"
      label={t('tasbih.history.title')}
      onPress={() => navigation.navigate('TasbihHistory')}
    />
  );

  return (
    // Not scrollable: a scroll view would cancel a tap whose finger slips, and the count would be lost.
    <Screen
      isScrollable={false}
      header={
        <View>
          <ScreenHeader title={t('tasbih.title')} actions={historyButton} />
          {toastTarget !== null && (
            <View style={styles.toast}>
              <Toast
                message={t('tasbih.targetReached', { target: toastTarget })}
                onDismiss={() => setToastTarget(null)}
              />
            </View>
          )}
        </View>
      }
      footer={<TasbihControls onCount={handleCount} />}
    >
      <View style={styles.content}>
        <PhrasePicker />
        <View style={styles.options}>
          <TargetPicker />
          <TasbihResetButton />
        </View>
        <TasbihRing onCount={handleCount} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  options: { flexDirection: 'row', gap: SPACING.sm },
  // Over the header, where it hides neither the phrase, the count nor Reset.
  toast: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
