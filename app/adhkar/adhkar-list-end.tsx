import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { selectUnfinishedItemCount } from '@/store/adhkar/adhkar-selectors';

type AdhkarListEndProps = { session: AdhkarSession; onContinue(): void };

export function AdhkarListEnd({ session, onContinue }: AdhkarListEndProps): ReactElement {
  const t = useTranslator();
  const unfinishedCount = useAppSelector((state) => selectUnfinishedItemCount(state, session));

  if (unfinishedCount === 0) {
    return (
      <Card style={styles.finished}>
        <IconBadge icon="check-decagram" size={56} />
        <View>
          <AppText role="heading" variant="title" align="center" maxScale={1.15}>
            {t('adhkar.finished.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t(`adhkar.finished.${session.window}`)}
          </AppText>
        </View>
      </Card>
    );
  }

  return (
    <Card>
      <AppText variant="label" align="center">
        {t('adhkar.remaining', { count: unfinishedCount })}
      </AppText>
      <Button label={t('adhkar.continue')} variant="tinted" icon="arrow-up" onPress={onContinue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  finished: { alignItems: 'center' },
});
