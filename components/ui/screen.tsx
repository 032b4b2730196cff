import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnsavedNotice } from '@/components/unsaved-notice';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';
import { useBottomInset } from '@/hooks/use-bottom-inset';

type ScreenProps = {
  /** Fixed above the content. */
  header?: ReactNode;
  children: ReactNode;
  /** Fixed under the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Floats over the bottom of the content, above the footer. */
  toast?: ReactNode;
  /**
   * False when `children` is a list or pager that scrolls by itself. It then gets no padding, and pads its
   * own content with `useBottomInset`.
   */
  isScrollable?: boolean;
  pullToRefresh?: { isRefreshing: boolean; onRefresh(): void };
  scrollRef?: Ref<ScrollView>;
};

export function Screen({
  header,
  children,
  footer,
  toast,
  isScrollable = true,
  pullToRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const { background, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentBottomInset = footer ? SPACING.md : bottomInset;

  return (
    <LinearGradient {...background} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top + SPACING.sm }]}>
        <View style={styles.header}>
          {header}
          <UnsavedNotice />
        </View>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: contentBottomInset }]}
              refreshControl={
                pullToRefresh && (
                  <RefreshControl
                    refreshing={pullToRefresh.isRefreshing}
                    onRefresh={pullToRefresh.onRefresh}
                    tintColor={colors.accent}
                    colors={[colors.primary]}
                  />
                )
              }
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {toast && <View style={[styles.toast, { bottom: contentBottomInset }]}>{toast}</View>}
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  toast: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
