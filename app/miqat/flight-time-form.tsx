import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import {
  FLIGHT_HOUR_RANGE,
  FLIGHT_MINUTE_RANGE,
  parseFlightTime,
  type FlightTimeError,
} from '@/lib/miqat/flight-reminder';
import { startFlightReminder } from '@/store/alerts/alert-thunks';

export function FlightTimeForm(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [texts, setTexts] = useState({ hours: '', minutes: '' });
  const [error, setError] = useState<FlightTimeError | null>(null);

  const fieldErrors = {
    hours: error === 'invalidHours' ? t('miqat.flight.errors.invalidHours', FLIGHT_HOUR_RANGE) : null,
    minutes: error === 'invalidMinutes' ? t('miqat.flight.errors.invalidMinutes', FLIGHT_MINUTE_RANGE) : null,
  };
  const formError = error === 'missingTime' ? t('miqat.flight.errors.missingTime') : null;
  useAnnouncement(formError);

  function handleSubmit(): void {
    const result = parseFlightTime(texts.hours, texts.minutes);
    if ('error' in result) setError(result.error);
    else void dispatch(startFlightReminder(result.durationMs));
  }

  return (
    <View style={styles.form}>
      <AppText color="textSecondary">{t('miqat.flight.timeLeft')}</AppText>
      <View style={styles.fields}>
        {(['hours', 'minutes'] as const).map((unit) => (
          <View key={unit} style={styles.field}>
            <TextField
              label={t(`miqat.flight.${unit}`)}
              placeholder="0"
              inputMode="numeric"
              value={texts[unit]}
              error={fieldErrors[unit]}
              onChangeText={(text) => {
                setTexts({ ...texts, [unit]: text });
                setError(null);
              }}
              onSubmitEditing={handleSubmit}
            />
          </View>
        ))}
      </View>
      {formError && (
        <AppText role="alert" variant="caption" color="danger">
          {formError}
        </AppText>
      )}
      <Button label={t('miqat.flight.start')} icon="bell-plus-outline" onPress={handleSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
