import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDirection } from '@/hooks/use-appearance';

import { DoubleTapGuardArea, useActivateDoubleTapGuard } from './double-tap-guard';

type ModalWindowProps = {
  /** Called by Android's back button. */
  onClose(): void;
  children: ReactNode;
};

/**
 * A transparent modal, open while it is mounted and its screen has focus. iOS can present only one at a time,
 * so a question that follows from a modal replaces that modal's content.
 */
export function ModalWindow({ onClose, children }: ModalWindowProps): ReactElement | null {
  const direction = useDirection();
  const isFocused = useIsFocused();
  const activateDoubleTapGuard = useActivateDoubleTapGuard();

  useLayoutEffect(() => {
    activateDoubleTapGuard();
    return activateDoubleTapGuard;
  }, [activateDoubleTapGuard]);

  if (!isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, { direction }]}>
        <DoubleTapGuardArea>{children}</DoubleTapGuardArea>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
