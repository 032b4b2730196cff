import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** False on the root screen of a tab. */
  hasBackButton?: boolean;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  actions,
}: ScreenHeaderProps): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxScale={1.15}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary" maxScale={1.15}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  actions: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
