import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateHeading } from '@/app/prayer-times/date-heading';
import { LocationChip } from '@/components/location-chip';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

export function HomeHeader(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.dateAndLocation}>
        <DateHeading />
        <LocationChip />
      </View>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dateAndLocation: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
