import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { AdhkarItem } from '@/lib/adhkar/adhkar-items';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { selectAdhkarCount } from '@/store/adhkar/adhkar-selectors';
import { countAdhkarItem, undoAdhkarItem } from '@/store/adhkar/adhkar-thunks';

export const COUNTER_HEIGHT = 56;

type AdhkarCounterProps = {
  session: AdhkarSession;
  item: AdhkarItem;
  /** The 1-based position in the list, which tells the counters apart for screen readers. */
  position: number;
  /** Called after each tap that leaves the item finished. */
  onFinish(): void;
  /** Called after each tap or undo that leaves the item unfinished. */
  onResume(): void;
};

export function AdhkarCounter({
  session,
  item,
  position,
  onFinish,
  onResume,
}: AdhkarCounterProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectAdhkarCount(state, session, item));
  const isFinished = count === item.repeat;
  const fraction = t('adhkar.fraction', { done: count, total: item.repeat });

  function handleCount(): void {
    if (dispatch(countAdhkarItem(session.window, item)).isFinished) onFinish();
    else onResume();
  }

  function handleUndo(): void {
    dispatch(undoAdhkarItem(session.window, item));
    onResume();
  }

  return (
    <View style={styles.row}>
      <Button
        label={fraction}
        aria-label={t(isFinished ? 'adhkar.finishedItem' : 'adhkar.countItem', { position, fraction })}
        variant={isFinished ? 'tinted' : 'primary'}
        icon={isFinished ? 'check' : 'gesture-tap'}
        hasPressHaptic={false}
        onPress={handleCount}
        style={styles.increment}
      />
      <IconButton
        icon="undo"
        label={t('adhkar.undoItem', { position })}
        disabled={count === 0}
        onPress={handleUndo}
        style={styles.undo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  increment: { flex: 1, minHeight: COUNTER_HEIGHT, borderRadius: RADIUS.pill },
  undo: { width: COUNTER_HEIGHT, height: COUNTER_HEIGHT, borderRadius: RADIUS.pill },
});
