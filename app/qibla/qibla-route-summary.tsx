import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useTranslator } from '@/hooks/use-appearance';
import type { QiblaRoute } from '@/lib/qibla/calculate-qibla-route';
import { formatBearing, formatKaabaDistance } from '@/lib/qibla/format-qibla';

export function QiblaRouteSummary({ route }: { route: QiblaRoute }): ReactElement {
  const t = useTranslator();
  const bearing = formatBearing(route.bearingDegrees);

  return (
    <View>
      <AppText
        testID="qibla-bearing"
        aria-label={t('qibla.bearingLabel', { bearing })}
        variant="display"
        color="gold"
        align="center"
        writingDirection="ltr"
        maxScale={1.15}
      >
        {bearing}
      </AppText>
      <AppText color="textSecondary" align="center">
        {formatKaabaDistance(route.kaabaDistanceKm, t)}
      </AppText>
    </View>
  );
}
