import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import type { LabeledAction } from './labeled-action';
import type { Tone } from './tone';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
};

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={80} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <View accessible aria-label={t('common.loading')} aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}

export function ReadErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const t = useTranslator();

  return (
    <EmptyState
      icon="database-alert-outline"
      tone="danger"
      title={t('common.readError.title')}
      message={t('common.readError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  action: { alignSelf: 'stretch' },
});
