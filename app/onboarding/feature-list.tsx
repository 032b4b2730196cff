import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

const FEATURES = [
  { id: 'umrah', icon: 'map-marker-path' },
  { id: 'prayer', icon: 'mosque' },
  { id: 'privacy', icon: 'shield-check-outline' },
] as const;

export function FeatureList(): ReactElement {
  const t = useTranslator();

  return (
    <Card>
      {FEATURES.map(({ id, icon }) => (
        <View key={id} accessible style={styles.feature}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <AppText weight="medium">{t(`location.onboarding.${id}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`location.onboarding.${id}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
