import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { requestAlertPermission } from '@/store/alerts/alert-thunks';
import {
  alertOfferDismissed,
  selectAlertPermission,
  selectAlertPreferences,
} from '@/store/alerts/alerts-slice';

/** Offers adhan alerts on Home until the user answers the system's prompt or dismisses the card. */
export function AlertPermissionCard(): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectAlertPermission);
  const { isOfferDismissed } = useAppSelector(selectAlertPreferences);
  if (permission !== 'undetermined' || isOfferDismissed) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon="bell-ring-outline" />
        <View style={styles.texts}>
          <AppText variant="label">{t('alerts.offer.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('alerts.offer.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('alerts.allow')}
          variant="tinted"
          isCompact
          style={styles.action}
          onPress={() => void dispatch(requestAlertPermission())}
        />
        <Button
          label={t('alerts.offer.dismiss')}
          variant="text"
          isCompact
          style={styles.action}
          onPress={() => dispatch(alertOfferDismissed())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
