import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { PersonalSupplication } from '@/lib/personal-supplications/personal-supplication';

import { PersonalSupplicationCard } from './personal-supplication-card';

// By default FlashList holds the visible rows still, which hides a row that is added above them.
const SHOW_INSERTED_ROWS = { disabled: true };

type PersonalSupplicationListProps = {
  ref: Ref<FlashListRef<PersonalSupplication>>;
  supplications: PersonalSupplication[];
  onEdit(supplication: PersonalSupplication): void;
};

export function PersonalSupplicationList({
  ref,
  supplications,
  onEdit,
}: PersonalSupplicationListProps): ReactElement {
  return (
    <FlashList
      ref={ref}
      data={supplications}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonalSupplicationCard supplication={item} onEdit={() => onEdit(item)} />}
      maintainVisibleContentPosition={SHOW_INSERTED_ROWS}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
