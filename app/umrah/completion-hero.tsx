import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { AppText } from '@/components/ui/app-text';
import { HeroCard } from '@/components/ui/hero-card';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTranslator } from '@/hooks/use-appearance';
import { formatSessionDates } from '@/lib/umrah/format-session';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

export function CompletionHero({ session }: { session: UmrahSession }): ReactElement {
  const t = useTranslator();
  const { hijri, gregorian } = formatSessionDates(session, t);

  return (
    <HeroCard contentStyle={styles.content}>
      <KaabaBadge size={88} />
      <View>
        <AppText role="heading" variant="headline" align="center" maxScale={1.15}>
          {t('umrah.completion.title')}
        </AppText>
        <AppText variant="label" color="accent" align="center">
          {t('umrah.completion.blessing')}
        </AppText>
      </View>
      <AppText weight="medium" align="center" style={styles.ruling}>
        {t('umrah.completion.prohibitionsEnded')}
      </AppText>
      <View>
        <AppText weight="medium" align="center">
          {hijri}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {gregorian}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  ruling: {
    alignSelf: 'stretch',
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_THEME.colors.card,
  },
});
