import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import type { Settings } from '@/store/settings/settings-schema';
import { settingsChanged } from '@/store/settings/settings-slice';

/** Stores the answer in the settings, then calls `onAnswered`. */
export function PilgrimQuestion({ onAnswered }: { onAnswered(): void }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();

  function submitAnswer(pilgrim: Settings['pilgrim']): void {
    dispatch(settingsChanged({ pilgrim }));
    onAnswered();
  }

  return (
    <>
      <AppText color="textSecondary">{t('umrah.startSheet.pilgrimQuestion')}</AppText>
      <View style={styles.row}>
        {(['man', 'woman'] as const).map((pilgrim) => (
          <Button
            key={pilgrim}
            testID={`pilgrim-${pilgrim}`}
            label={t(`umrah.pilgrim.${pilgrim}`)}
            onPress={() => submitAnswer(pilgrim)}
            style={styles.answer}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('umrah.pilgrim.bothAnswer')}
        onPress={() => submitAnswer('both')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  answer: { flex: 1, minHeight: 72 },
});
