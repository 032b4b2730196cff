import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppMark } from '@/components/brand/app-mark';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

const MARK_TO_WINDOW_HEIGHT_RATIO = 0.14;

export function WelcomeHero(): ReactElement {
  const t = useTranslator();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <AppMark size={Math.round(height * MARK_TO_WINDOW_HEIGHT_RATIO)} />
      <View>
        <AppText role="heading" variant="display" align="center" maxScale={1}>
          {t('common.appName')}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          {t('common.appSubtitle')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
