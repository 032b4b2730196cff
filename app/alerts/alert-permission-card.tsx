import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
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
    <Card>
      <CardHeading
        badge={<IconBadge icon="bell-ring-outline" />}
        title={t('alerts.offer.title')}
        subtitle={t('alerts.offer.message')}
      />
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
