import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';

import { useWindowProgress } from './use-window-progress';

export function AdhkarProgressRow({ session }: { session: AdhkarSession }): ReactElement {
  const { fraction, isFinished, label } = useWindowProgress(session);

  return (
    <View style={styles.row}>
      <ProgressBar fraction={fraction} />
      {isFinished && <Icon name="check-circle" size={18} color="accent" />}
      <AppText variant="caption" color={isFinished ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
