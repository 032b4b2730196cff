import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDirection, useTheme, useTranslator } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

type SheetProps = {
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Scrolls when it overflows. */
  children: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
};

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal per parent, so a dialog that opens from a
 * sheet must be rendered among that sheet's children.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const t = useTranslator();
  const { colors, scheme } = useTheme();
  const direction = useDirection();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <BlurView tint={scheme} intensity={12} style={StyleSheet.absoluteFill} />
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { direction, paddingTop: insets.top + SPACING.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.overlaySurface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
