import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppMark } from '@/components/brand/app-mark';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

import { TawafRings } from './tawaf-rings';

const MARK_TO_WINDOW_HEIGHT_RATIO = 0.14;
const RINGS_TO_MARK_RATIO = 2.9;

export function WelcomeHero(): ReactElement {
  const t = useTranslator();
  const markSize = Math.round(useWindowDimensions().height * MARK_TO_WINDOW_HEIGHT_RATIO);

  return (
    <View style={styles.hero}>
      <View style={styles.mark}>
        <TawafRings size={markSize * RINGS_TO_MARK_RATIO} />
        <AppMark size={markSize} />
      </View>
      <View>
        <AppText role="heading" variant="display" align="center" maxScale={1}>
          {t('common.appName')}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center" maxScale={1.1}>
          {t('common.appSubtitle')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
  },
  mark: { alignSelf: 'stretch', alignItems: 'center' },
});
