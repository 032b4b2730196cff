import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import type { WidgetPlatform } from '@/services/widget-publisher/widget-publisher';

const STEP_KEYS = ['hold', 'open', 'choose', 'lockScreen'] as const;

export function WidgetSteps({ platform }: { platform: WidgetPlatform }): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <>
      <SectionTitle title={t('widgets.steps.title')} />
      <Card>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.accentSurface }]}>
              <AppText weight="bold" color="accent" maxScale={1.15}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{t(`widgets.steps.${platform}.${stepKey}`)}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
});
