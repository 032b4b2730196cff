import { BlurView } from 'expo-blur';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { useActivateDoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { ModalWindow } from './modal-window';
import { useDragToClose } from './use-drag-to-close';

type SheetProps = {
  title: string;
  /** Called by the close button, the backdrop, a drag down, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Scrolls when it overflows. */
  children: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
};

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const t = useTranslator();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToClose(onClose);
  const activateDoubleTapGuard = useActivateDoubleTapGuard();

  // A new title means that the sheet has replaced its content.
  useLayoutEffect(activateDoubleTapGuard, [activateDoubleTapGuard, title]);

  return (
    <ModalWindow onClose={onClose}>
      <BlurView tint={scheme} intensity={12} style={StyleSheet.absoluteFill} />
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.overlaySurface, paddingBottom: insets.bottom + SPACING.lg },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={gesture}>
            <View>
              <View style={[styles.dragHandle, { backgroundColor: colors.track }]} />
              <View style={styles.header}>
                <AppText role="heading" variant="title" maxScale={1.15} style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  color="textSecondary"
                  isPlain
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  dragHandle: { alignSelf: 'center', width: 40, height: 4, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
