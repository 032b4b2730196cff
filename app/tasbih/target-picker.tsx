import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { chooseTasbihTarget } from '@/store/tasbih/tasbih-thunks';

import { TargetSheet } from './target-sheet';

export function TargetPicker(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const target = useAppSelector((state) => selectTasbihCounter(state).target);
  const [isOpen, setIsOpen] = useState(false);

  function handleChoose(chosenTarget: number | null): void {
    dispatch(chooseTasbihTarget(chosenTarget));
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={target === null ? t('tasbih.target.none') : t('tasbih.target.value', { target })}
        variant="tinted"
        icon="bullseye-arrow"
        isCompact
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <TargetSheet target={target} onChoose={handleChoose} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
