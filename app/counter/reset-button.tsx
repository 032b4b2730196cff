import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { PressableScale } from '@/components/ui/pressable-scale';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import type { CounterId } from '@/lib/umrah/stage';
import { resetRounds } from '@/store/umrah/counter-thunks';

export function ResetButton({
  counterId,
  roundCount,
}: {
  counterId: CounterId;
  roundCount: number;
}): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const cardStyle = useCardStyle();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    dispatch(resetRounds(counterId));
  }

  return (
    <>
      <PressableScale
        aria-label={t('common.reset')}
        disabled={roundCount === 0}
        onPress={() => setIsConfirming(true)}
        style={[cardStyle, styles.button]}
      >
        {/* The label does not scale, which leaves the header's title its room on a narrow screen. */}
        <AppText weight="medium" maxScale={1}>
          {t('common.reset')}
        </AppText>
      </PressableScale>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('counter.reset.title')}
          message={t('counter.reset.message', { roundCount })}
          confirmLabel={t('counter.reset.confirm')}
          cancelLabel={t('counter.reset.cancel')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.iconButton,
  },
});
