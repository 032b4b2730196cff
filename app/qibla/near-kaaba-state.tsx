import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { GpsFailureNotice } from '@/components/gps-failure-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import type { QiblaMode } from '@/lib/qibla/resolve-qibla-mode';
import { switchToGps } from '@/store/location/location-thunks';

/** Replaces the dial in Makkah, wherever a needle could mislead. */
export function NearKaabaState({ mode }: { mode: Exclude<QiblaMode, 'compass'> }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { systemSettings } = useServices();
  const haloStyle = [styles.halo, { backgroundColor: colors.accentSurface }];

  return (
    <>
      <View style={styles.message}>
        <View style={haloStyle}>
          <View style={haloStyle}>
            <KaabaBadge size={96} />
          </View>
        </View>
        <AppText role="heading" variant="title" align="center" maxScale={1.15}>
          {t(`qibla.nearby.${mode}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`qibla.nearby.${mode}.message`)}
        </AppText>
      </View>
      {mode === 'needs-fix' && <GpsFailureNotice message={t('qibla.nearby.needs-fix.failure')} />}
      <Button
        icon="crosshairs-gps"
        variant={mode === 'needs-fix' || mode === 'imprecise-fix' ? 'primary' : 'secondary'}
        label={t(mode === 'needs-fix' ? 'location.useMyLocation' : 'qibla.refreshLocation')}
        isLoading={mode === 'locating'}
        onPress={() => void dispatch(switchToGps())}
      />
      {mode === 'imprecise-fix' && (
        <Button
          variant="secondary"
          label={t('common.openSystemSettings')}
          onPress={() => systemSettings.open()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  halo: { padding: SPACING.md, borderRadius: RADIUS.pill },
});
